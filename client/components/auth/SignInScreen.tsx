import { signIn } from '@nightjar/domain/model/account';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/components/common/Banner';
import { Text } from '@/components/common/Text';
import { isRefusal } from '@/services/errors';
import { useAppSelector } from '@/store/hooks';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Bound } from '@/components/common/fields/Bound';
import { FormError } from '@/components/common/FormError';
import { PasswordField } from '@/components/common/fields/PasswordField';
import { TextField } from '@/components/common/fields/TextField';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { AuthLayout } from './AuthLayout';
import { inputs } from './inputs';
import { useStartSession } from './queries';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const lapsed = useAppSelector(({ session }) => session.ended === 'lapsed');
  const form = useZodForm(signIn, { email: '', password: '' }, useStartSession('signIn'));

  const footer = (
    <View className="gap-3">
      <Text tone="muted" className="text-center">
        {t('auth.signIn.newHere')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          className="grow"
          label={t('auth.signUp.link')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="outline"
          className="grow"
          label={t('auth.join.link')}
          onPress={() => navigation.navigate('Join')}
        />
      </View>
    </View>
  );

  return (
    <AuthLayout title={t('auth.signIn.title')} intro={t('auth.signIn.intro')} footer={footer}>
      {lapsed && <Banner tone="info" icon="lock-clock" text={t('auth.signIn.lapsed')} />}
      <Bound form={form} name="email">
        {(field) => <TextField {...field} {...inputs.email()} />}
      </Bound>
      <Bound form={form} name="password" submitOnReturn>
        {(field) => (
          <PasswordField {...field} label={t('auth.password')} autoComplete="current-password" />
        )}
      </Bound>
      <FormError
        error={isRefusal(form.error, 'unauthenticated') ? t('auth.signIn.refused') : form.error}
      />
      <Button large label={t('auth.signIn.submit')} busy={form.busy} onPress={form.submit} />
      <Button
        variant="quiet"
        className="-my-2 self-center"
        label={t('auth.signIn.forgot')}
        onPress={() =>
          navigation.navigate('ResetPassword', { email: form.getValues('email') || undefined })
        }
      />
    </AuthLayout>
  );
}
