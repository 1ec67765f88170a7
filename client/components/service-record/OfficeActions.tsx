import type { Visit } from '@nightjar/domain/model/visit';
import { canTake } from '@nightjar/domain/schedule/status';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCancelVisit } from '@/components/booking/cancel/useCancelVisit';
import { Button } from '@/components/common/Button';

export function OfficeActions({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancel, restore, sheets } = useCancelVisit();
  const next = visit.status === 'missed' ? 'rebook' : 'followUp';

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        icon="edit"
        label={t('common.edit')}
        onPress={() => navigation.navigate('VisitForm', { visitId: visit.id })}
      />
      <Button
        variant="outline"
        icon="event-repeat"
        label={t(`visit.${next}`)}
        onPress={() => navigation.navigate('VisitForm', { sourceId: visit.id, as: next })}
      />
      {canTake('cancel', visit.status) && (
        <Button
          variant="outline"
          icon="event-busy"
          label={t('visit.cancel')}
          onPress={() => cancel(visit)}
        />
      )}
      {canTake('restore', visit.status) && (
        <Button
          variant="outline"
          icon="restore"
          label={t('visit.restore')}
          onPress={() => restore(visit)}
        />
      )}
      {sheets}
    </View>
  );
}
