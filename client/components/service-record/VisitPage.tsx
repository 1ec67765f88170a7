import { isOffice } from '@nightjar/domain/rights';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { ReviewActions } from './review/ReviewActions';
import { VisitOverview } from './VisitOverview';

interface VisitPageProps {
  known: KnownVisit;
  /** Shown below the heading, instead of the review of a refused step. */
  warning?: string;
  footer?: ReactNode;
}

/** The layout shared by every visit status. Review actions use the footer if `footer` is empty. */
export function VisitPage({ known, warning, footer, children }: PropsWithChildren<VisitPageProps>) {
  const { t } = useTranslation();
  const isOfficeMember = isOffice(useSession().member.role);
  const hasUnsaved = useAppSelector(selectHasUnsaved);
  const { visit, steps, current } = known;
  const [nextStep] = steps;
  const reviewedStep = warning ? undefined : nextStep;
  const reviewActions = reviewedStep?.refusal && <ReviewActions known={known} />;

  return (
    <DetailScreen title={t('visit.title')} footer={footer || reviewActions}>
      {hasUnsaved && <Banner tone="conflict" text={t('record.unsaved')} />}
      <VisitOverview visit={visit}>
        {warning ? <Banner tone="warning" text={warning} /> : null}
        {reviewedStep?.refusal && (
          <Review
            base={reviewedStep.visit}
            current={current}
            refusal={reviewedStep.refusal}
            steps={steps}
          />
        )}
        {Boolean(footer) && reviewActions && (
          <View className="flex-row gap-2">{reviewActions}</View>
        )}
      </VisitOverview>
      {isOfficeMember && !nextStep && <OfficeActions visit={visit} />}
      {children}
      {isOfficeMember && (
        <Section title={t('visit.history')}>
          <VisitHistory visitId={visit.id} />
        </Section>
      )}
    </DetailScreen>
  );
}
