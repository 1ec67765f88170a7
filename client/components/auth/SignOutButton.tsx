import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { useOnline } from '@/hooks/useOnline';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/store/hooks';
import { sessionEnded } from '@/store/session';

export function SignOutButton() {
  const { t } = useTranslation();
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const online = useOnline();

  const confirmOffline = () =>
    confirm({
      icon: 'cloud-off',
      title: t('shell.signOutOffline.title'),
      message: t('shell.signOutOffline.message'),
      confirmLabel: t('shell.signOut'),
    });

  async function signOut() {
    if (!online && !(await confirmOffline())) return;
    // The device forgets the token either way; unheard, the session lapses by itself.
    api.signOut({}).catch(() => undefined);
    dispatch(sessionEnded('signedOut'));
  }

  return <Button variant="outline" icon="logout" label={t('shell.signOut')} onPress={signOut} />;
}
