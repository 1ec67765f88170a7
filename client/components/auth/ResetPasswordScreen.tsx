import { forgotPassword, resetPassword } from '@nightjar/domain/model/account';
import { useState } from 'react';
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
import { useSendResetCode, useStartSession } from './queries';

function RequestCodeForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const sendCode = useSendResetCode();
  const form = useZodForm(forgotPassword, { email }, async (input) => {
    await sendCode(input);
    onSent(input.email);
  });

  return (
    <>
      <Bound form={form} name="email">
        {(field) => <TextField {...field} {...inputs.email()} />}
      </Bound>
      <FormError error={form.error} />
      <Button large label={t('auth.reset.send')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

function NewPasswordForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const form = useZodForm(
    resetPassword,
    { email, code: '', password: '' },
    useStartSession('resetPassword'),
  );

  return (
    <>
      <Bound form={form} name="code">
        {(field) => <TextField {...field} {...inputs.code()} label={t('auth.reset.code')} />}
      </Bound>
      <Bound form={form} name="password" submitOnReturn>
        {(field) => (
          <PasswordField {...field} {...inputs.newPassword()} label={t('auth.newPassword')} />
        )}
      </Bound>
      <FormError error={form.error} />
      <Button large label={t('auth.reset.submit')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

export function ResetPasswordScreen({ route: { params } }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <AuthLayout
      title={t('auth.reset.title')}
      intro={isCodeSent ? t('auth.reset.sent', { email }) : t('auth.reset.intro')}
      footer={<BackToSignIn question={t('auth.reset.remembered')} />}
    >
      {isCodeSent ? (
        <>
          <NewPasswordForm email={email} />
          <Button
            variant="quiet"
            className="-my-2 self-center"
            label={t('auth.reset.again')}
            onPress={() => setIsCodeSent(false)}
          />
        </>
      ) : (
        <RequestCodeForm email={email} onSent={handleCodeSent} />
      )}
    </AuthLayout>
  );
}
