import type { Visit } from '@nightjar/domain/model/visit';
import { canTake } from '@nightjar/domain/schedule/status';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VisitFormParams } from '@/app/routes';
import { useCancelVisit } from '@/components/booking/cancel/useCancelVisit';
import { Button } from '@/components/common/Button';
import { ContactActions } from '@/components/common/ContactActions';
import { Icon, type IconName } from '@/components/common/Icon';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { isMovable } from '../drag/aim';
import { VisitHistory } from '../history/VisitHistory';
import type { Moves } from '../moves/useMoves';
import { MoveSheet } from './MoveSheet';
import { VisitFacts } from './VisitFacts';

interface Props {
  visit: Visit;
  moves: Moves;
  editable: boolean;
  onClose: () => void;
}

function Tile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => unknown }) {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-16 flex-1 items-center justify-center gap-1 rounded-2xl bg-field py-2 web:hover:bg-muted-tint"
    >
      <Icon name={icon} size={22} />
      <Text variant="captionStrong" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function VisitSheet({ visit, moves, editable, onClose }: Props) {
  const { id, status } = visit;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancel, restore, sheets } = useCancelVisit();
  const [isMoving, setMoving] = useState(false);

  const leaveFor = (go: () => void) => () => {
    onClose();
    go();
  };
  const toForm = (params: VisitFormParams) =>
    leaveFor(() => navigation.navigate('VisitForm', params));
  const closeAfter = (step: typeof cancel) => async () => (await step(visit)) && onClose();
  const again = status === 'missed' ? 'rebook' : 'followUp';

  const footer = (
    <>
      <Button
        large
        className="flex-1"
        variant={editable ? 'outline' : 'gradient'}
        label={t('schedule.visit.open')}
        onPress={leaveFor(() => navigation.navigate('Visit', { id }))}
      />
      {editable && (
        <Button
          large
          className="flex-1"
          label={t('common.edit')}
          onPress={toForm({ visitId: id })}
        />
      )}
    </>
  );
  return (
    <Sheet title={visit.customerName} onClose={onClose} footer={footer}>
      <VisitFacts visit={visit} />
      <ContactActions phone={visit.customerPhone} place={visit}>
        <Button
          variant="outline"
          icon="person"
          label={t('schedule.visit.customer')}
          onPress={leaveFor(() => navigation.navigate('Customer', { id: visit.customerId }))}
        />
      </ContactActions>
      {editable && (
        <View className="flex-row gap-2">
          {isMovable(visit) && (
            <Tile
              icon="open-with"
              label={t('schedule.visit.move')}
              onPress={() => setMoving(true)}
            />
          )}
          <Tile
            icon="content-copy"
            label={t('schedule.visit.duplicate')}
            onPress={toForm({ sourceId: id, as: 'duplicate' })}
          />
          <Tile
            icon="event-repeat"
            label={t(`schedule.visit.${again}`)}
            onPress={toForm({ sourceId: id, as: again })}
          />
          {canTake('cancel', status) && (
            <Tile
              icon="event-busy"
              label={t('schedule.visit.cancel')}
              onPress={closeAfter(cancel)}
            />
          )}
          {canTake('restore', status) && (
            <Tile
              icon="restore"
              label={t('schedule.visit.restore')}
              onPress={closeAfter(restore)}
            />
          )}
        </View>
      )}
      <Section title={t('visit.history')}>
        <VisitHistory visitId={id} />
      </Section>
      {isMoving && (
        <MoveSheet {...{ visit, moves }} onDone={onClose} onCancel={() => setMoving(false)} />
      )}
      {sheets}
    </Sheet>
  );
}
