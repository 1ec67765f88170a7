import type { Report } from '@nightjar/domain/model/report';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/useFormat';
import { Ranking } from './Ranking';
import { RevenueChart } from './RevenueChart';

/** The longest `value` that fits half of a phone's width in the title size. */
const MAX_TITLE_LENGTH = 10;
/** Scaled with the system font size, so that figures stack instead of wrapping mid-number. */
const MIN_FIGURE_WIDTH = 144;

function Figure({ label, value }: { label: string; value: string }) {
  const isWide = useIsWide();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      role="group"
      aria-label={label}
      className="grow gap-0.5 rounded-2xl bg-page p-3.5"
      style={{ flexBasis: MIN_FIGURE_WIDTH * fontScale }}
    >
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant={value.length > MAX_TITLE_LENGTH && !isWide ? 'heading' : 'title'}>
        {value}
      </Text>
    </View>
  );
}

/** This is also the shared image, so it names the company and the days. */
export function ReportView({ report, ref }: { report: Report; ref: Ref<View> }) {
  const { t } = useTranslation();
  const f = useFormat();
  const { company } = useSession();
  const orDash = (value: number | null, write: (value: number) => string) =>
    value === null ? t('reports.none') : write(value);

  return (
    <View ref={ref} collapsable={false} className="gap-3 bg-white p-4 wide:p-6">
      <View>
        <Text variant="heading">{company.name}</Text>
        <Text tone="muted">
          {t('reports.days', { from: f.date(report.from), to: f.date(report.to) })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Figure label={t('reports.completed')} value={f.number(report.completedCount)} />
        <Figure label={t('reports.revenue')} value={f.money(report.revenueCents)} />
        <Figure
          label={t('reports.averageTicket')}
          value={orDash(report.averageTicketCents, f.money)}
        />
        <Figure
          label={t('reports.completionRate')}
          value={orDash(report.completionRate, f.percent)}
        />
      </View>
      <RevenueChart days={report.days} />
      <View className="flex-row flex-wrap gap-3">
        <Ranking
          title={t('reports.technicians')}
          rows={report.technicians.map(({ name, completionRate, completedCount, missedCount }) => ({
            name,
            value: orDash(completionRate, f.percent),
            note: t('reports.outcome', { completedCount, missedCount }),
            share: completionRate ?? 0,
          }))}
        />
        <Ranking
          title={t('reports.topPests')}
          empty={t('reports.noPests')}
          rows={report.topPests.map(({ name, count }) => ({
            name,
            value: t('reports.visits', { count }),
            share: count / report.completedCount,
          }))}
        />
        <Ranking
          title={t('reports.products')}
          empty={t('reports.noProducts')}
          rows={report.products.map(({ name, quantity, unit }) => ({
            name,
            value: f.quantity(quantity, unit),
          }))}
        />
      </View>
    </View>
  );
}
