import { changesStart, listMovedVisits } from '@nightjar/domain/planning/proposed-move';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { FormError } from '@/components/common/FormError';
import { isRefusal } from '@/services/errors';
import type { Proposal } from './useProposal';

const isOutdatedError = (error: unknown) =>
  isRefusal(error, 'visit_conflict', 'time_off', 'version_mismatch', 'wrong_status', 'invalid');

interface ReviewFooterProps {
  proposal: Proposal;
  onEditOptions: () => void;
}

export function ReviewFooter({ proposal, onEditOptions }: ReviewFooterProps) {
  const { t } = useTranslation();
  const { moves, error } = proposal;
  const movedCount = listMovedVisits(moves).length;

  return (
    <View className="flex-1 gap-2">
      {isOutdatedError(error) ? (
        <Banner
          tone="conflict"
          text={t('moves.refused')}
          action={{ label: t('moves.proposeAgain'), onPress: proposal.reloadProposal }}
        />
      ) : (
        <FormError error={error} />
      )}
      {moves.some(changesStart) && (
        <CheckboxRow
          label={t('moves.notify')}
          value={proposal.isEmailChecked}
          onChange={proposal.setIsEmailChecked}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          large
          variant="outline"
          icon="tune"
          className="flex-1"
          label={t('moves.options')}
          onPress={onEditOptions}
        />
        <Button
          large
          className="flex-1"
          label={t('moves.apply', { count: movedCount })}
          disabled={movedCount === 0}
          busy={proposal.isApplying || proposal.query.isFetching}
          onPress={proposal.applyMoves}
        />
      </View>
    </View>
  );
}
