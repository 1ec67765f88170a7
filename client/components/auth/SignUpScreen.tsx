import { signUp } from '@nightjar/domain/model/account';
import { TRIAL_DAYS } from '@nightjar/domain/plan';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { PickerField } from '@/components/common/fields/PickerField';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Bound } from '@/components/common/fields/Bound';
import { FormError } from '@/components/common/FormError';
import { PasswordField } from '@/components/common/fields/PasswordField';
import { TextField } from '@/components/common/fields/TextField';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { AuthLayout } from './AuthLayout';
import { BackToSignIn } from './BackToSignIn';
import { inputs } from './inputs';
import { useStartSession } from './queries';
import { zoneOptions } from './time-zones';

export function SignUpScreen() {
  const { t } = useTranslation();
  const deviceZone = getCalendars()[0].timeZone ?? '';
  const zones = useMemo(() => zoneOptions(deviceZone), [deviceZone]);
  const form = useZodForm(
    signUp,
    { companyName: '', timeZone: deviceZone, name: '', email: '', password: '' },
    useStartSession('signUp'),
  );

  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      intro={t('auth.signUp.intro', { days: TRIAL_DAYS })}
      footer={<BackToSignIn question={t('auth.haveAccount')} />}
    >
      <Bound form={form} name="companyName">
        {(field) => (
          <TextField
            {...field}
            label={t('auth.signUp.company')}
            autoComplete="organization"
            autoCapitalize="words"
          />
        )}
      </Bound>
      <Bound form={form} name="timeZone">
        {(field) => (
          <PickerField
            {...field}
            label={t('auth.signUp.timeZone')}
            hint={t('auth.signUp.timeZoneHint')}
            options={zones}
          />
        )}
      </Bound>
      <Bound form={form} name="name">
        {(field) => <TextField {...field} {...inputs.name()} />}
      </Bound>
      <Bound form={form} name="email">
        {(field) => <TextField {...field} {...inputs.email()} />}
      </Bound>
      <Bound form={form} name="password" submitOnReturn>
        {(field) => (
          <PasswordField {...field} {...inputs.newPassword()} label={t('auth.password')} />
        )}
      </Bound>
      <FormError error={form.error} />
      <Button large label={t('auth.signUp.submit')} busy={form.busy} onPress={form.submit} />
    </AuthLayout>
  );
}
