import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { toastError } from '@/components/common/toast';
import { useSession } from '@/hooks/useSession';
import { useUpdateMe } from './queries';

const switches = ['pushEnabled', 'remindersEnabled', 'digestEnabled', 'changesEnabled'] as const;

export function NotificationSettings() {
  const { t } = useTranslation();
  const update = useUpdateMe();
  const shown = { ...useSession().member, ...(update.isPending && update.variables) };

  return (
    <Section title={t('settings.notifications.title')}>
      {switches.map((name) => (
        <SwitchRow
          key={name}
          label={t(`settings.notifications.${name}.label`)}
          hint={t(`settings.notifications.${name}.hint`)}
          value={shown.pushEnabled && shown[name]}
          disabled={name !== 'pushEnabled' && !shown.pushEnabled}
          onChange={(on) => update.mutateAsync({ [name]: on }).catch(toastError)}
        />
      ))}
    </Section>
  );
}
