import { acceptInvite } from '@nightjar/domain/model/account';
import type { ScreenProps } from '@/app/routes';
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

export function JoinScreen({ route }: ScreenProps<'Join'>) {
  const { t } = useTranslation();
  const form = useZodForm(
    acceptInvite,
    { code: '', email: '', ...route.params, name: '', password: '' },
    useStartSession('acceptInvite'),
  );

  return (
    <AuthLayout
      title={t('auth.join.title')}
      intro={t('auth.join.intro')}
      footer={<BackToSignIn question={t('auth.haveAccount')} />}
    >
      <Bound form={form} name="code">
        {(field) => <TextField {...field} {...inputs.code()} label={t('auth.join.code')} />}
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
      <Button large label={t('auth.join.submit')} busy={form.busy} onPress={form.submit} />
    </AuthLayout>
  );
}
