export interface CrashIds {
  memberId: string;
  companyId: string;
}

export interface CrashService {
  /** Reports leave only between `allow` and `forbid`. */
  allow: (ids: CrashIds) => void;
  forbid: () => void;
  report: (error: unknown) => void;
}
