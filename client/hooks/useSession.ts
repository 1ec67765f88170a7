import type { Identity } from '@nightjar/domain/model/account';
import { createContext, use } from 'react';

export const SessionContext = createContext<Identity | null>(null);

/** The signed-in member and their company. */
export function useSession() {
  const identity = use(SessionContext);
  if (!identity) throw new Error('useSession is for signed-in screens');
  return identity;
}
