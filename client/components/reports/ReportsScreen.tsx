import type { Report } from '@nightjar/domain/model/report';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { TabScreen } from '@/components/common/TabScreen';
import { toastError } from '@/components/common/toast';
import { shareImage } from '@/services/files/share-image';
import { CustomRangeFields } from './CustomRangeFields';
import { useReport } from './queries';
import { RangeChooser } from './RangeChooser';
import { ReportView } from './ReportView';
import { useReportRange } from './useReportRange';

const isEmpty = ({ completedCount, missedCount }: Report) => completedCount + missedCount === 0;

export function ReportsScreen() {
  const { t } = useTranslation();
  const range = useReportRange();
  const query = useReport(range.valid, useIsFocused());
  const view = useRef<View>(null);
  const share = useMutation({
    async mutationFn() {
      const { from, to } = range.days;
      if (view.current) await shareImage(view.current, `report-${from}-to-${to}`);
    },
    onError: toastError,
  });

  const shareButton = (
    <Button
      variant="outline"
      icon="ios-share"
      label={t('reports.share')}
      disabled={!query.data || isEmpty(query.data)}
      busy={share.isPending}
      onPress={() => share.mutate()}
    />
  );
  const empty = (
    <EmptyState
      picture="chart"
      title={t('reports.empty.title')}
      message={t('reports.empty.message')}
    />
  );

  return (
    <TabScreen
      title={t('screens.Reports')}
      actions={shareButton}
      above={<RangeChooser {...range} />}
    >
      <ScrollView
        // Resets the scroll offset, so that the date fields are in view.
        key={range.choice}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        {range.choice === 'custom' && <CustomRangeFields {...range} />}
        {range.valid ? (
          <QueryView query={query} isEmpty={isEmpty} empty={empty}>
            {(report) => <ReportView ref={view} report={report} />}
          </QueryView>
        ) : (
          <EmptyState
            picture="calendar"
            title={t('reports.noRange.title')}
            message={t('reports.noRange.message')}
          />
        )}
      </ScrollView>
    </TabScreen>
  );
}
