import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useSession } from '@/hooks/useSession';
import { isRecord, type QueuedRecord } from '@/services/outbox/steps';
import { useAppSelector } from '@/store/hooks';
import { selectHasUnsaved } from '@/store/unsent';
import { Corrections } from './form/Corrections';
import type { KnownVisit } from './queries';
import { RecordDetails } from './RecordDetails';

function WaitingRecord({ step: { record, startedAt, tappedAt } }: { step: QueuedRecord }) {
  const { t } = useTranslation();
  const hasUnsaved = useAppSelector(selectHasUnsaved);
  return (
    <>
      {!hasUnsaved && (
        <Banner tone="warning" icon="cloud-upload" text={t('record.waitingNotice')} />
      )}
      <Card>
        <RecordDetails record={{ ...record, startedAt, completedAt: tappedAt }} />
      </Card>
    </>
  );
}

function SavedRecord({ query }: Pick<KnownVisit, 'query'>) {
  const { t } = useTranslation();
  const { role } = useSession().member;
  // A copy from before the visit was completed holds no record.
  const data = query.data?.status === 'completed' ? query.data : undefined;

  return (
    <QueryView query={{ ...query, data }}>
      {(visit) => (
        <>
          <Card>
            <RecordDetails record={visit} />
          </Card>
          {role === 'admin' ? (
            <Corrections visit={visit} />
          ) : (
            <Text variant="small" tone="muted">
              {t('record.locked')}
            </Text>
          )}
        </>
      )}
    </QueryView>
  );
}

export function CompletedRecord({ known: { steps, query } }: { known: KnownVisit }) {
  const { t } = useTranslation();
  const queued = steps.find(isRecord);
  return (
    <Section title={t('record.title')}>
      {queued ? <WaitingRecord step={queued} /> : <SavedRecord query={query} />}
    </Section>
  );
}
