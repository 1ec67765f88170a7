import { addressText } from '@nightjar/domain/model/place';
import type { Visit } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/common/dotted';
import { Fact } from '@/components/common/Fact';
import { useCustomer } from '@/components/customers/queries';

/** What the crew should know before they knock. */
export function VisitBriefing({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const customer = useCustomer(visit.customerId).data;

  return (
    <>
      <Fact label={t('visit.address')}>{dotted(visit.siteLabel, addressText(visit))}</Fact>
      <Fact label={t('visit.accessNotes')}>{visit.accessNotes}</Fact>
      <Fact label={t('visit.officeNotes')}>{visit.notes}</Fact>
      <Fact label={t('visit.customerNotes')}>{customer?.notes}</Fact>
    </>
  );
}
