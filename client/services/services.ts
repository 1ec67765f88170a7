import type { Api } from '@nightjar/domain/api/calls';
import type { BillingService } from './billing/billing-service';
import type { CrashService } from './crash/crash-service';
import type { PushService } from './push/push-service';

/** All that the app needs from outside. An entry point builds these and hands them to `App`. */
export interface Services {
  api: Api;
  /** The server's address, without the API's prefix. */
  apiUrl: string;
  billing: BillingService;
  push: PushService;
  crash: CrashService;
}
