import type { Visit } from '@nightjar/domain/model/visit';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/common/dotted';
import { Text } from '@/components/common/Text';
import { useMemberLookup } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';
import type { MoveScope } from './queries';

/** Names the technician or team in `scope` and the date range of `visits`. */
export function ScopeHeading({ scope, visits }: { scope: MoveScope; visits: Visit[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const technician = useMemberLookup()(scope.technicianId);
  const dates = visits.map((visit) => dateOfVisit(visit, format.zone)).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return null;

  const isWholeTeam = !scope.technicianId && !scope.visitIds;
  return (
    <Text role="heading" aria-level={2} variant="heading">
      {dotted(
        isWholeTeam ? t('moves.everyone') : technician?.name,
        firstDate === lastDate ? format.dateLong(firstDate) : format.dateRange(firstDate, lastDate),
      )}
    </Text>
  );
}
