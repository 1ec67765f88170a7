import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/i18n/useFormat';
import { useEventWords } from './useEventWords';

const SHOWN_AT_FIRST = 3;

/** Who changed what on a visit, and when. */
export function VisitHistory({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const f = useFormat();
  const { headline, formatDetails } = useEventWords();
  const { data, isFetching, refetch } = useApiQuery('listVisitEvents', { id: visitId });
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const events = data?.items ?? [];
  if (data && events.length === 0) return <Text tone="muted">{t('history.empty')}</Text>;

  return (
    <View className="gap-3">
      {!data && isFetching && <Spinner className="h-14" />}
      {!data && !isFetching && (
        <Banner
          tone="muted"
          text={t('history.failed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {events.slice(0, shown).map((event) => (
        <View key={event.id} className="border-l-2 border-line pl-3">
          <Text variant="smallStrong">{headline(event)}</Text>
          {formatDetails(event).map((detail) => (
            <Text key={detail} variant="small">
              {detail}
            </Text>
          ))}
          <Text variant="caption" tone="muted">
            {f.dateTime(event.at)}
          </Text>
        </View>
      ))}
      {events.length > shown && (
        <Button
          variant="quiet"
          className="self-start"
          label={t('common.showMore')}
          onPress={() => setShown(Infinity)}
        />
      )}
    </View>
  );
}
