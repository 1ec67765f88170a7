import type { Visit } from '@nightjar/domain/model/visit';
import { dateOf } from '@nightjar/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { CouldNotService } from './CouldNotService';
import { useTakeStep } from './queries';

interface StartButtonsProps {
  visit: Visit;
  isOnCrew: boolean;
  onStart: () => void;
}

export function StartButtons({ visit, isOnCrew, onStart }: StartButtonsProps) {
  const { t } = useTranslation();
  const f = useFormat();
  const takeStep = useTakeStep();
  const isEarly = dateOf(Date.parse(visit.startAt), f.zone) > useToday();

  const confirmStart = (reason: 'startEarly' | 'startForCrew') =>
    confirm({
      title: t(`visit.${reason}.title`),
      message: t(`visit.${reason}.message`, { date: f.dateLong(visit.startAt) }),
      confirmLabel: t('visit.start'),
    });

  async function startVisit() {
    // Start cannot be undone.
    const needsConfirmation = isEarly || !isOnCrew;
    if (needsConfirmation && !(await confirmStart(isEarly ? 'startEarly' : 'startForCrew'))) return;
    onStart();
    await takeStep(visit, { kind: 'start' });
  }

  return (
    <>
      {!visit.missedReason && <CouldNotService visit={visit} />}
      <Button large className="grow" label={t('visit.start')} onPress={startVisit} />
    </>
  );
}
