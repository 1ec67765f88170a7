import type { Services } from '../context';
import type { Routes, VisitorContext } from '../http/router';
import { acceptInvite } from './accept-invite';
import { registerDevice } from './register-device';
import { forgotPassword, resetPassword } from './reset-password';
import { signIn, signOut } from './sign-in';
import { signUp } from './sign-up';
import type { AttemptKind } from './throttle';

export function authRoutes({ throttle }: Services) {
  const limitAttempts =
    <Input extends { email: string }, Output>(
      kind: AttemptKind,
      action: (context: VisitorContext, input: Input) => Promise<Output>,
    ) =>
    async (context: VisitorContext, input: Input) => {
      const revertCount = await throttle?.countAttempt({
        kind,
        source: context.ip,
        email: input.email,
      });
      const output = await action(context, input);
      // Counted before `action` and reverted on success, so concurrent guesses cannot all pass.
      if (kind === 'wrongPassword' || kind === 'wrongCode') await revertCount?.();
      return output;
    };

  return {
    signUp: limitAttempts('signUp', signUp),
    signIn: limitAttempts('wrongPassword', signIn),
    acceptInvite: limitAttempts('wrongCode', acceptInvite),
    forgotPassword: limitAttempts('resetMail', forgotPassword),
    resetPassword: limitAttempts('wrongCode', resetPassword),
    signOut,
    registerDevice,
  } satisfies Routes;
}
