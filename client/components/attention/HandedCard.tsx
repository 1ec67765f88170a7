import type { AttentionOf } from '@nightjar/domain/model/attention';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClashCard } from '@/components/booking/conflict/ClashCard';
import { conflictOf } from '@/components/booking/conflict/conflict-of';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import { Banner } from '@/components/common/Banner';
import { FormFooter } from '@/components/common/FormFooter';
import { Sheet } from '@/components/common/Sheet';
import { toast } from '@/components/common/toast';
import { RecordDetails } from '@/components/service-record/RecordDetails';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOperationId } from '@/hooks/useOperationId';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/useFormat';
import { ItemCard } from './ItemCard';

interface Props {
  item: AttentionOf<'handed_record'>;
}

function getRecordEffect({ status }: Props['item']['visit'], isAdmin: boolean) {
  if (status === 'completed') return isAdmin ? 'completed' : 'adminOnly';
  return status === 'cancelled' ? 'cancelled' : 'open';
}

function RecordSheet({ item: { id, visit, record }, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const { operationId } = useOperationId();
  const customer = visit.customerName;
  const effect = getRecordEffect(visit, useSession().member.role === 'admin');
  const apply = useApiMutation('applyHandedRecord', {
    onSuccess() {
      onClose();
      toast(t('attention.handed.applied', { customer }));
    },
  });

  const conflict = conflictOf(apply.error, visit);
  const form = {
    submit: () => apply.mutate({ id, version: visit.version, operationId }),
    busy: apply.isPending,
    error: apply.error,
  };
  return (
    <Sheet
      title={t('attention.handed.title', { customer })}
      onClose={onClose}
      footer={
        effect !== 'adminOnly' && (
          <FormFooter form={form} submitLabel={t('attention.handed.apply')} onCancel={onClose} />
        )
      }
    >
      <Banner
        tone={effect === 'open' ? 'info' : 'warning'}
        text={t(`attention.handed.${effect}`)}
      />
      {conflict && <ClashCard clash={conflict} />}
      <RecordDetails record={record} />
    </Sheet>
  );
}

export function HandedCard({ item }: Props) {
  const { t } = useTranslation();
  const [reading, setReading] = useState(false);
  const name = usePlaceWords().name(item.memberId);
  const when = useFormat().dateTime(item.handedAt);
  return (
    <ItemCard
      item={item}
      note={t('attention.handed.by', { name, when })}
      fix={{
        label: t('attention.handed.read'),
        icon: 'description',
        onPress: () => setReading(true),
      }}
    >
      {reading && <RecordSheet item={item} onClose={() => setReading(false)} />}
    </ItemCard>
  );
}
