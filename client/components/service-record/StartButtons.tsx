import type { Visit } from '@nightjar/domain/model/visit';
import { dateOf } from '@nightjar/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { CouldNotService } from './CouldNotService';
import { useTakeStep } from './queries';

export function StartButtons({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const f = useFormat();
  const takeStep = useTakeStep();
  const isEarly = dateOf(Date.parse(visit.startAt), f.zone) > useToday();

  const confirmEarly = () =>
    confirm({
      title: t('visit.startEarly.title'),
      message: t('visit.startEarly.message', { date: f.dateLong(visit.startAt) }),
      confirmLabel: t('visit.start'),
    });

  async function start() {
    if (!isEarly || (await confirmEarly())) await takeStep(visit, { kind: 'start' });
  }

  return (
    <>
      {!visit.missedReason && <CouldNotService visit={visit} />}
      <Button large className="grow" label={t('visit.start')} onPress={start} />
    </>
  );
}
