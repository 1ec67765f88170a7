import type { Services } from '../context';
import type { Routes, VisitorContext } from '../http/router';
import { acceptInvite } from './accept-invite';
import { registerDevice } from './register-device';
import { forgotPassword, resetPassword } from './reset-password';
import { signIn, signOut } from './sign-in';
import { signUp } from './sign-up';
import type { AttemptKind } from './throttle';

export function authRoutes({ throttle }: Services) {
  const limited =
    <Input extends { email: string }, Answer>(
      kind: AttemptKind,
      action: (context: VisitorContext, input: Input) => Promise<Answer>,
    ) =>
    async (context: VisitorContext, input: Input) => {
      const forgive = await throttle?.({ kind, source: context.ip, email: input.email });
      const answer = await action(context, input);
      // A guess is counted before it is judged, or many sent at once would all get through.
      if (kind === 'wrongPassword' || kind === 'wrongCode') await forgive?.();
      return answer;
    };

  return {
    signUp: limited('signUp', signUp),
    signIn: limited('wrongPassword', signIn),
    acceptInvite: limited('wrongCode', acceptInvite),
    forgotPassword: limited('resetMail', forgotPassword),
    resetPassword: limited('wrongCode', resetPassword),
    signOut,
    registerDevice,
  } satisfies Routes;
}
