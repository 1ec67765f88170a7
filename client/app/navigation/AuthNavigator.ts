import { JoinScreen } from '@/components/auth/JoinScreen';
import { ResetPasswordScreen } from '@/components/auth/ResetPasswordScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { createLazyScreen } from './lazy-screen';
import { createPlainNavigator } from './plain-navigator';

const SignUpScreen = createLazyScreen(
  async () => (await import('@/components/auth/SignUpScreen')).SignUpScreen,
);

export const AuthNavigator = createPlainNavigator({
  SignIn: { path: 'sign-in', access: 'public', component: SignInScreen },
  SignUp: { path: 'sign-up', access: 'public', component: SignUpScreen },
  Join: { path: 'join', access: 'public', component: JoinScreen },
  ResetPassword: { path: 'reset-password', access: 'public', component: ResetPasswordScreen },
});
