import type { Occurrence, SeriesPreview } from '@nightjar/domain/model/series';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { errorText } from '@/i18n/errors';
import { useFormat } from '@/i18n/useFormat';
import { isRefusal } from '@/services/errors';
import { OccurrenceRow } from './OccurrenceRow';
import { hasProblem, type RepeatBooking } from './useRepeatBooking';

/** Later dates are collapsed, except those with a clash or a warning. */
const COLLAPSED_ROW_COUNT = 6;

interface Props {
  repeats: RepeatBooking;
}

function FixButton({ repeats, occurrence }: Props & { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const f = useFormat();
  const fixed = repeats.isFixed(occurrence);
  const label = t(fixed ? 'common.undo' : 'repeats.preview.accept');
  return (
    <Button
      variant={fixed ? 'quiet' : 'outline'}
      label={label}
      aria-label={t('common.labelled', { label, value: f.dateShort(occurrence.startAt) })}
      onPress={() => (fixed ? repeats.undo(occurrence) : repeats.accept([occurrence]))}
    />
  );
}

function StatusBadge({ unresolved }: { unresolved: readonly Occurrence[] }) {
  const { t } = useTranslation();
  const clashCount = unresolved.filter(({ clash }) => clash).length;
  if (clashCount > 0) {
    return <Badge tone="conflict" label={t('repeats.preview.clashes', { count: clashCount })} />;
  }
  if (unresolved.length === 0) return <Badge tone="done" label={t('repeats.preview.allFree')} />;
  return (
    <Badge tone="warning" label={t('repeats.preview.warningBadge', { count: unresolved.length })} />
  );
}

function Dates({ repeats, occurrences, continues, leftAlone }: Props & SeriesPreview) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const unresolved = occurrences.filter(repeats.isUnresolved);
  const visible = occurrences.filter(
    (occurrence, index) => expanded || hasProblem(occurrence) || index < COLLAPSED_ROW_COUNT,
  );
  const notes = [
    ...(continues ? [t('repeats.preview.continues')] : []),
    ...(leftAlone.length > 0 ? [t('repeats.preview.leftAlone', { count: leftAlone.length })] : []),
  ];

  return (
    <Card>
      <View className="gap-2">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="strong">
            {t(continues ? 'repeats.preview.firstCount' : 'repeats.preview.count', {
              count: occurrences.length,
            })}
          </Text>
          <StatusBadge unresolved={unresolved} />
        </View>
        {unresolved.some(({ suggestion }) => suggestion) && (
          <Button
            variant="outline"
            icon="done-all"
            label={t('repeats.preview.acceptAll')}
            onPress={() => repeats.accept(unresolved)}
          />
        )}
        <View role="list" aria-label={t('repeats.preview.dates')}>
          {visible.map((occurrence) => (
            <OccurrenceRow
              key={occurrence.date}
              occurrence={occurrence}
              technicianId={repeats.technicianId}
              fixed={repeats.isFixed(occurrence)}
              action={
                occurrence.suggestion && <FixButton repeats={repeats} occurrence={occurrence} />
              }
            />
          ))}
        </View>
        {visible.length < occurrences.length && (
          <Button
            variant="quiet"
            label={t('repeats.preview.showAll', { count: occurrences.length })}
            onPress={() => setExpanded(true)}
          />
        )}
        {notes.map((note) => (
          <Text key={note} variant="small" tone="muted">
            {note}
          </Text>
        ))}
      </View>
    </Card>
  );
}

/** Every date that saving would book. */
export function RepeatPreview({ repeats }: Props) {
  const { t } = useTranslation();
  const { data, error, refetch } = repeats.preview;

  if (!repeats.ready) return <Banner tone="info" text={t('repeats.preview.unfinished')} />;
  if (data) return <Dates repeats={repeats} {...data} />;
  if (repeats.sent) return null;
  if (!error) return <Skeleton rows={4} rowHeight={32} />;
  const retry = { label: t('common.retry'), onPress: () => void refetch() };
  const final = isRefusal(error, 'invalid', 'version_mismatch');
  return <Banner tone="warning" text={errorText(error)} action={final ? undefined : retry} />;
}
