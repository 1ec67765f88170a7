import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '@/components/common/Segmented';
import { presetDays, type ReportRange } from './useReportRange';

export function RangeChooser({ choice, choose }: ReportRange) {
  const { t } = useTranslation();
  const options = [
    ...presetDays.map((value) => ({
      value,
      label: t('reports.lastDays', { count: Number(value) }),
    })),
    { value: 'custom' as const, label: t('reports.custom') },
  ];

  return (
    <View className="w-full max-w-md">
      <Segmented label={t('reports.range')} options={options} value={choice} onChange={choose} />
    </View>
  );
}
