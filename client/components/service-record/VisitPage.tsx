import { isOffice } from '@nightjar/domain/rights';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { DetailScreen } from '@/components/common/DetailScreen';
import { Section } from '@/components/common/Section';
import { VisitHistory } from '@/components/schedule/history/VisitHistory';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/store/hooks';
import { selectHasUnsaved } from '@/store/unsent';
import { OfficeActions } from './OfficeActions';
import type { KnownVisit } from './queries';
import { Review } from './review/Review';
import { VisitOverview } from './VisitOverview';

interface VisitPageProps {
  known: KnownVisit;
  footer?: ReactNode;
}

/** All that a visit shows at any stage, around its record or the form for it. */
export function VisitPage({ known, footer, children }: PropsWithChildren<VisitPageProps>) {
  const { t } = useTranslation();
  const office = isOffice(useSession().member.role);
  const hasUnsaved = useAppSelector(selectHasUnsaved);
  const { visit, steps, current } = known;
  const [next] = steps;

  return (
    <DetailScreen title={t('visit.title')} footer={footer}>
      {hasUnsaved && <Banner tone="conflict" text={t('record.unsaved')} />}
      <VisitOverview visit={visit}>
        {next?.refusal && (
          <Review seen={next.visit} current={current} refusal={next.refusal} steps={steps} />
        )}
      </VisitOverview>
      {office && !next && <OfficeActions visit={visit} />}
      {children}
      {office && (
        <Section title={t('visit.history')}>
          <VisitHistory visitId={visit.id} />
        </Section>
      )}
    </DetailScreen>
  );
}
