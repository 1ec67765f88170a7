import type { Company } from '@nightjar/domain/model/company';
import type { Member } from '@nightjar/domain/model/member';
import type { Throttle } from './auth/throttle';
import type { Database, Db } from './db/connect';
import type { ApiSettings } from './settings';

/** What an entry point hands to the server. */
export interface Services extends Database {
  clock: () => number;
  settings: ApiSettings;
  /** Rate-limits attempts on passwords and codes, and outgoing mail. */
  throttle?: Throttle;
}

export interface PublicContext {
  db: Db;
  /** Read once per request or job, in epoch milliseconds. */
  now: number;
}

/** Work for one company, by a member or, without one, by a job. */
export interface CompanyContext extends PublicContext {
  company: Company;
  member?: Member;
  throttle?: Throttle;
}

/** A signed-in request. For a write, `db` is its transaction. */
export interface Context extends CompanyContext {
  member: Member;
  sessionId: string;
}
