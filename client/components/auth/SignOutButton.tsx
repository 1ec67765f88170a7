import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { useOnline } from '@/hooks/useOnline';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sessionEnded } from '@/store/session';
import { selectHasUnsaved, selectUnsentVisitCount } from '@/store/unsent';

/** The text of the confirmation dialog, or undefined if signing out needs none. */
function useSignOutWarning() {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const count = useAppSelector(selectUnsentVisitCount);
  const hasUnsaved = useAppSelector(selectHasUnsaved);

  if (count > 0) {
    return {
      title: t('auth.signOut.unsentTitle', { count }),
      message: t(hasUnsaved ? 'auth.signOut.unsavedMessage' : 'auth.signOut.unsentMessage'),
    };
  }
  if (isOnline) return undefined;
  return { title: t('shell.signOutOffline.title'), message: t('shell.signOutOffline.message') };
}

export function SignOutButton() {
  const { t } = useTranslation();
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const warning = useSignOutWarning();
  const label = t('shell.signOut');

  async function signOut() {
    if (warning && !(await confirm({ ...warning, icon: 'cloud-off', confirmLabel: label }))) return;
    // The token is deleted locally even if the request fails; the session then expires unused.
    api.signOut({}).catch(() => undefined);
    dispatch(sessionEnded('signedOut'));
  }

  return <Button variant="outline" icon="logout" label={label} onPress={signOut} />;
}
