import type { Report } from '@nightjar/domain/model/report';
import { weekdayOf } from '@nightjar/domain/time/dates';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { BarChart } from './BarChart';
import { axisTicks, revenueByPeriod } from './chart-data';

const SMALLEST_STEP_CENTS = 100;

export function RevenueChart({ days }: Pick<Report, 'days'>) {
  const { t } = useTranslation();
  const f = useFormat();
  const { period, bars: totals } = revenueByPeriod(days, f.firstWeekday);

  function labelOf(date: string) {
    if (days.length <= 7) return f.weekday(weekdayOf(date), 'short');
    if (period !== 'month') return f.dayMonth(date);
    return `${f.monthName(Number(date.slice(5, 7)), 'short')} ${date.slice(0, 4)}`;
  }

  const bars = totals.map(({ date, revenueCents }) => ({
    label: labelOf(date),
    value: revenueCents,
  }));
  const ticks = axisTicks(Math.max(...bars.map(({ value }) => value)), SMALLEST_STEP_CENTS);

  return (
    <Card className="gap-3">
      <Text variant="heading" role="heading">
        {t(`reports.chart.title.${period}`)}
      </Text>
      <BarChart
        bars={bars}
        ticks={ticks.map((value) => ({ value, label: f.wholeMoney(value) }))}
        xTitle={t(`reports.chart.axis.${period}`)}
        yTitle={t('reports.revenue')}
        description={bars
          .map(({ label, value }) => t('common.labelled', { label, value: f.money(value) }))
          .join('; ')}
      />
    </Card>
  );
}
