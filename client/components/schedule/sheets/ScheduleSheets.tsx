import type { Visit } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { DatePicker } from '@/components/common/DatePicker';
import type { Moves, RefusedMove } from '../moves/useMoves';
import type { Commands, Menu } from '../toolbar/commands';
import type { Period } from '../usePeriod';
import { CustomerFinder } from './CustomerFinder';
import { MemberSheet } from './MemberSheet';
import { OptionsSheet } from './OptionsSheet';
import { RefusedDropSheet } from './RefusedDropSheet';
import { TechnicianFilter } from './TechnicianFilter';
import { VisitSheet } from './VisitSheet';

export type OpenSheet =
  | { kind: Menu }
  | { kind: 'visit'; visit: Visit }
  | { kind: 'member'; memberId: string }
  | { kind: 'refused'; refused: RefusedMove };

interface Props {
  sheet: OpenSheet;
  period: Period;
  commands: Commands;
  moves: Moves;
  editable: boolean;
  visits: readonly Visit[];
  onClose: () => void;
}

export function ScheduleSheets({
  sheet,
  period,
  commands,
  moves,
  editable,
  visits,
  onClose,
}: Props) {
  const { t } = useTranslation();
  switch (sheet.kind) {
    case 'date':
      return (
        <DatePicker
          title={t('schedule.goToDate')}
          value={period.date}
          onPick={(date) => period.go({ date })}
          onClose={onClose}
        />
      );
    case 'filter':
      return <TechnicianFilter {...{ period, onClose }} />;
    case 'customer':
      return <CustomerFinder {...{ period, editable, onClose }} />;
    case 'options':
      return <OptionsSheet {...{ period, commands, editable, onClose }} />;
    case 'member':
      return <MemberSheet memberId={sheet.memberId} {...{ period, editable, onClose }} />;
    case 'refused':
      return <RefusedDropSheet refused={sheet.refused} {...{ moves, onClose }} />;
    case 'visit': {
      const visit = visits.find(({ id }) => id === sheet.visit.id) ?? sheet.visit;
      return <VisitSheet {...{ visit, moves, editable, onClose }} />;
    }
  }
}
