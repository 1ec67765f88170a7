import type { Input } from '@nightjar/domain/api/calls';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/store/hooks';
import { sessionStarted } from '@/store/session';

// There is no query client until a member has signed in, so these call the API directly.

/** Makes one of the calls that answer with a session, and signs that member in. */
export function useStartSession<
  Name extends 'signIn' | 'signUp' | 'acceptInvite' | 'resetPassword',
>(name: Name) {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  return async (input: Input<Name>) => dispatch(sessionStarted(await api[name](input)));
}

export const useSendResetCode = () => useServices().api.forgotPassword;
