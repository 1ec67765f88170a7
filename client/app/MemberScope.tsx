import type { Identity } from '@nightjar/domain/model/account';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { OfflineScope } from '@/components/service-record/offline/OfflineScope';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { SessionContext } from '@/hooks/useSession';
import { createQueryClient } from './query-client';
import { useCrashConsent } from './useCrashConsent';
import { useFreshIdentity } from './useFreshIdentity';

/** What runs for as long as a member is signed in. */
function BackgroundWork() {
  useFreshIdentity();
  useCrashConsent();
  useLiveUpdates();
  return null;
}

/** Each session gets a query client of its own, so nothing loaded in one can show in the next. */
export function MemberScope({ member, company, children }: PropsWithChildren<Identity>) {
  const [queryClient] = useState(createQueryClient);
  const identity = useMemo(() => ({ member, company }), [member, company]);

  return (
    <SessionContext value={identity}>
      <OfflineScope queryClient={queryClient}>
        <BackgroundWork />
        {children}
      </OfflineScope>
    </SessionContext>
  );
}
