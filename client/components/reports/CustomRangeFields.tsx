import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/common/fields/DateField';
import { problemText } from '@/i18n/errors';
import type { ReportRange } from './useReportRange';

export function CustomRangeFields({ days, setDay, problems }: ReportRange) {
  const { t } = useTranslation();
  return (
    <View className="max-w-xl flex-row flex-wrap gap-3 px-4 pb-1 pt-4 wide:px-6 wide:pt-6">
      {(['from', 'to'] as const).map((bound) => (
        <DateField
          key={bound}
          past
          className="shrink grow basis-52"
          label={t(`reports.${bound}`)}
          value={days[bound]}
          error={problems?.[bound] && problemText(problems[bound])}
          onChange={(date) => setDay(bound, date)}
        />
      ))}
    </View>
  );
}
