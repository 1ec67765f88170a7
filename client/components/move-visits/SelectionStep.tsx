import { limits } from '@nightjar/domain/limits';
import type { Visit } from '@nightjar/domain/model/visit';
import { dateOfVisit, idsOf } from '@nightjar/domain/planning/free-time';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { CardList } from '@/components/common/CardList';
import { CheckboxRow, CheckMark } from '@/components/common/CheckboxRow';
import { dotted } from '@/components/common/dotted';
import { FormScreen } from '@/components/common/FormScreen';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { toggled } from '@/components/common/toggled';
import { useFormat } from '@/i18n/useFormat';
import { MoveOptionFields } from './MoveOptionFields';
import type { MoveScope } from './queries';
import { ScopeHeading } from './ScopeHeading';
import type { MoveOptions } from './useMoveOptions';

interface VisitCheckboxProps {
  visit: Visit;
  isSelected: boolean;
  showsDate: boolean;
  showsCrew: boolean;
  onPress: () => void;
}

function VisitCheckbox({ visit, isSelected, showsDate, showsCrew, onPress }: VisitCheckboxProps) {
  const format = useFormat();
  const words = usePlaceWords();
  return (
    <Card role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <CheckMark checked={isSelected} />
        <View className="flex-1">
          <Text variant="strong">{visit.customerName}</Text>
          <Text variant="small">
            {dotted(
              showsDate && format.dateShort(visit.startAt),
              format.visitTime(visit),
              showsCrew && crewOf(visit).map(words.name).join(', '),
            )}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {dotted(visit.serviceType, visit.addressLine)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

interface SelectionStepProps {
  scope: MoveScope;
  visits: Visit[];
  options: MoveOptions;
  onSubmit: () => void;
}

export function SelectionStep({ scope, visits, options, onSubmit }: SelectionStepProps) {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const { deselectedIds, request, updateValues } = options;
  const selectedCount = request.visitIds.length;
  const hasSeveralDates = new Set(visits.map((visit) => dateOfVisit(visit, zone))).size > 1;

  function submitSelection() {
    if (selectedCount === 0) toastError(t('moves.noneSelected'));
    else if (request.dates?.length === 0) toastError(t('moves.noDates'));
    else onSubmit();
  }

  const header = (
    <View className="gap-4 py-1">
      <ScopeHeading scope={scope} visits={visits} />
      <MoveOptionFields scope={scope} options={options} />
      {visits.length === limits.moves && (
        <Banner text={t('moves.firstBatch', { count: limits.moves })} />
      )}
      <CheckboxRow
        className="px-[15px]"
        label={t('moves.selectAll', { count: visits.length })}
        value={selectedCount === visits.length}
        onChange={(isChecked) => updateValues({ deselectedIds: isChecked ? [] : idsOf(visits) })}
      />
    </View>
  );

  return (
    <FormScreen
      title={t('screens.MoveVisits')}
      scroll={false}
      form={{ submit: submitSelection }}
      submitLabel={t('moves.review', { count: selectedCount })}
    >
      <CardList
        data={visits}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item: visit }) => (
          <VisitCheckbox
            visit={visit}
            isSelected={!deselectedIds.includes(visit.id)}
            showsDate={hasSeveralDates}
            showsCrew={crewOf(visit).some((id) => id !== scope.technicianId)}
            onPress={() => updateValues({ deselectedIds: toggled(deselectedIds, visit.id) })}
          />
        )}
      />
    </FormScreen>
  );
}
