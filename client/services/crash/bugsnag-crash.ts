import type { Event } from '@bugsnag/expo';
import axios from 'axios';
import { buildPayload } from './bugsnag-report';
import type { CrashIds, CrashService } from './crash-service';
import { loadBugsnag } from './load-bugsnag';

/** After a fatal error, a phone app exits only when the request has settled. */
const TIMEOUT_MS = 3000;

/** Bounds the traffic from an error that is thrown in a loop. */
export const MAX_REPORTS_PER_LAUNCH = 10;

export interface BugsnagSettings {
  apiKey: string | undefined;
  url: string;
  appVersion: string;
}

const ignoreError = () => undefined;

/** The Bugsnag SDK is loaded only when `apiKey` is set and `allow` has been called. */
export function createBugsnagCrash({ apiKey, url, appVersion }: BugsnagSettings): CrashService {
  let allowedIds: CrashIds | undefined;
  let client: ReturnType<typeof createClient> | undefined;
  let reportCount = 0;

  // The SDK's own delivery stores a failed report and resends it, even after consent is withdrawn.
  // Returning false disables it, so each report is posted at most once.
  async function sendReport(event: Event) {
    if (!allowedIds || reportCount >= MAX_REPORTS_PER_LAUNCH) return false;
    reportCount += 1;
    const headers = { 'Bugsnag-Api-Key': apiKey, 'Bugsnag-Payload-Version': '4' };
    await axios
      .post(url, buildPayload(event, allowedIds, appVersion), { headers, timeout: TIMEOUT_MS })
      .catch(ignoreError);
    return false;
  }

  const createClient = async (key: string) =>
    (await loadBugsnag()).createClient({
      apiKey: key,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      logger: null,
      onError: sendReport,
    });

  return {
    allow(ids) {
      allowedIds = ids;
      if (apiKey) (client ??= createClient(apiKey)).catch(ignoreError);
    },
    forbid() {
      allowedIds = undefined;
    },
    report(error) {
      if (allowedIds) client?.then((bugsnag) => bugsnag.notify(error as Error)).catch(ignoreError);
    },
  };
}
