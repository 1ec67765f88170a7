import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/common/fields/DateField';
import { Segmented } from '@/components/common/Segmented';
import { problemText } from '@/i18n/errors';
import { presetDays, type ReportRange } from './useReportRange';

export function RangeChooser({ choice, choose, days, setDay, problems }: ReportRange) {
  const { t } = useTranslation();
  const options = [
    ...presetDays.map((value) => ({
      value,
      label: t('reports.lastDays', { count: Number(value) }),
    })),
    { value: 'custom' as const, label: t('reports.custom') },
  ];

  return (
    <View className="w-full max-w-md gap-3">
      <Segmented label={t('reports.range')} options={options} value={choice} onChange={choose} />
      {choice === 'custom' && (
        <View className="flex-row gap-2 rounded-3xl bg-white p-3">
          {(['from', 'to'] as const).map((end) => (
            <DateField
              key={end}
              past
              className="flex-1"
              label={t(`reports.${end}`)}
              value={days[end]}
              error={problems?.[end] && problemText(problems[end])}
              onChange={(date) => setDay(end, date)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
