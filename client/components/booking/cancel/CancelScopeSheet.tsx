import type { Visit } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { scopes, type Scope } from '../repeats/scope';
import { usePlaceWords } from '../usePlaceWords';

interface Props {
  visit: Visit;
  onAnswer: (scope: Scope | null) => void;
}

export function CancelScopeSheet({ visit, onAnswer }: Props) {
  const { t } = useTranslation();
  const words = usePlaceWords();
  const keep = () => onAnswer(null);

  return (
    <Sheet
      title={t('booking.cancel.repeatTitle')}
      onClose={keep}
      footer={
        <Button
          large
          className="flex-1"
          variant="outline"
          label={t('booking.cancel.keep')}
          onPress={keep}
        />
      }
    >
      <View className="gap-2">
        <Text tone="muted" className="mb-1">{`${visit.customerName} · ${words.place(visit)}`}</Text>
        {scopes.map((scope) => (
          <Card key={scope} onPress={() => onAnswer(scope)}>
            <Text variant="strong">{t(`booking.scope.${scope}`)}</Text>
            <Text variant="small" tone="muted">
              {t(`booking.cancel.${scope}Hint`)}
            </Text>
          </Card>
        ))}
      </View>
    </Sheet>
  );
}
