import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

/** Lets crash reports leave only while a member of a consenting company is signed in. */
export function useCrashConsent() {
  const { crash } = useServices();
  const { member, company } = useSession();

  useEffect(() => {
    if (!company.thirdPartyConsent) return;
    crash.allow({ memberId: member.id, companyId: company.id });
    return crash.forbid;
  }, [crash, member.id, company.id, company.thirdPartyConsent]);
}
