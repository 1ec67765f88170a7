import type { VisitStatus } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import type { Tone } from './theme';

const tones: Record<VisitStatus, Tone> = {
  scheduled: 'muted',
  in_progress: 'info',
  completed: 'done',
  cancelled: 'muted',
  missed: 'warning',
};

export function StatusChip({ status, className }: { status: VisitStatus; className?: string }) {
  const { t } = useTranslation();
  return <Badge label={t(`terms.status.${status}`)} tone={tones[status]} className={className} />;
}
