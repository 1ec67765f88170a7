import type { ProposedMove } from '@nightjar/domain/model/move-proposal';
import { changesStart } from '@nightjar/domain/planning/proposed-move';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardList } from '@/components/common/CardList';
import { ContactActions } from '@/components/common/ContactActions';
import { FormScreen } from '@/components/common/FormScreen';
import { Text } from '@/components/common/Text';
import { MoveDescription } from './MoveCard';
import { useUndoMoves, type MoveResult } from './useUndoMoves';

function CustomerCard({ move }: { move: ProposedMove }) {
  const { t } = useTranslation();
  const { customerName, customerPhone } = move.visit;
  return (
    <Card aria-label={customerName}>
      <View className="flex-row items-center gap-2 pb-1">
        <View className="flex-1">
          <Text variant="strong">{customerName}</Text>
          <Text selectable variant="small" tone="muted">
            {customerPhone ?? t('moves.result.noPhone')}
          </Text>
        </View>
        <ContactActions phone={customerPhone} />
      </View>
      <MoveDescription move={move} />
    </Card>
  );
}

/** Lists the customers whose start time changed, and keeps Undo available until it is closed. */
export function ResultStep({ result }: { result: MoveResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { undoMoves, isPending } = useUndoMoves();
  const { moves, savedVisits, notifyCustomer } = result;
  const unmovedCount = moves.length - savedVisits.length;

  async function undoAndClose() {
    if ((await undoMoves(result)) && navigation.isFocused()) navigation.goBack();
  }

  const header = (
    <View className="gap-2 pb-3 pt-1">
      <Banner tone="done" text={t('moves.moved', { count: savedVisits.length })} />
      {unmovedCount > 0 && (
        <Banner tone="warning" text={t('moves.count.unmoved', { count: unmovedCount })} />
      )}
      <View className="pt-2">
        <Text role="heading" aria-level={2} variant="heading">
          {t('moves.result.title')}
        </Text>
        <Text variant="small" tone="muted">
          {t(notifyCustomer ? 'moves.result.emailed' : 'moves.result.notEmailed')}
        </Text>
      </View>
    </View>
  );
  const footer = (
    <>
      <Button
        large
        variant="outline"
        icon="undo"
        className="flex-1"
        label={t('common.undo')}
        busy={isPending}
        onPress={undoAndClose}
      />
      <Button
        large
        className="flex-1"
        label={t('common.done')}
        onPress={() => navigation.goBack()}
      />
    </>
  );
  return (
    <FormScreen title={t('screens.MoveVisits')} scroll={false} footer={footer}>
      <CardList
        data={moves.filter(changesStart)}
        keyExtractor={({ visit }) => visit.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => <CustomerCard move={item} />}
      />
    </FormScreen>
  );
}
