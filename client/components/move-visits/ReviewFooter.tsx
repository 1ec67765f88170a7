import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { FormError } from '@/components/common/FormError';
import { isRefusal } from '@/services/errors';
import type { Proposal } from './useProposal';

export function ReviewFooter({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { rows, finding, applying, moveCount } = proposal;
  const hasNewTimes = rows?.some(({ visit, to }) => to && to.startAt !== visit.startAt);

  return (
    <View className="flex-1 gap-2">
      {isRefusal(
        applying.error,
        'visit_conflict',
        'time_off',
        'version_mismatch',
        'wrong_status',
        'invalid',
      ) ? (
        <Banner
          tone="conflict"
          text={t('moves.refused')}
          action={{ label: t('moves.proposeAgain'), onPress: finding.submit }}
        />
      ) : (
        <FormError error={applying.error} />
      )}
      {hasNewTimes && (
        <CheckboxRow
          label={t('moves.notify')}
          value={proposal.notifyCustomer}
          onChange={proposal.setNotifyCustomer}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          large
          variant="outline"
          className="flex-1"
          label={t('common.back')}
          onPress={proposal.drop}
        />
        <Button
          large
          className="flex-1"
          label={t('moves.apply', { count: moveCount })}
          disabled={moveCount === 0}
          busy={applying.busy}
          onPress={applying.submit}
        />
      </View>
    </View>
  );
}
