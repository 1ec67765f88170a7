import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Overlays } from '@/components/common/Overlays';
import { useAppFonts } from '@/components/common/useAppFonts';
import { CrashBoundary } from '@/components/crash/CrashBoundary';
import { loadSession } from '@/services/saved-session';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sessionRestored } from '@/store/session';
import { MemberScope } from './MemberScope';
import { AuthNavigator } from './navigation/AuthNavigator';
import { GateNavigator } from './navigation/GateNavigator';
import { MemberNavigator } from './navigation/MemberNavigator';
import { useLaunchLink } from './navigation/useLaunchLink';

void SplashScreen.preventAutoHideAsync();

export function Root() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void loadSession()
      .catch(() => null)
      .then((saved) => dispatch(sessionRestored(saved)));
  }, [dispatch]);

  const { restored, current: session } = useAppSelector((state) => state.session);
  const launchLink = useLaunchLink();
  const ready = useAppFonts() && restored;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    // The key drops every screen, dialog and toast when the member changes.
    <CrashBoundary key={session?.member.id}>
      {session ? (
        <MemberScope member={session.member} company={session.company}>
          {session.company.subStatus === 'expired' ? (
            <GateNavigator />
          ) : (
            <MemberNavigator launchLink={launchLink} />
          )}
        </MemberScope>
      ) : (
        <AuthNavigator />
      )}
      <Overlays />
    </CrashBoundary>
  );
}
