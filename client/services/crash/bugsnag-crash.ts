import type { Event } from '@bugsnag/expo';
import axios from 'axios';
import { toReport } from './bugsnag-report';
import type { CrashIds, CrashService } from './crash-service';
import { loadBugsnag } from './load-bugsnag';

/** A fatal error closes a phone app only once its report has been tried. */
const TIMEOUT_MS = 3000;

export interface BugsnagSettings {
  apiKey: string | undefined;
  url: string;
  appVersion: string;
}

const drop = () => undefined;

/** Bugsnag's code is not even loaded until there is both a key and consent. */
export function createBugsnagCrash({ apiKey, url, appVersion }: BugsnagSettings): CrashService {
  let allowed: CrashIds | undefined;
  let client: ReturnType<typeof start> | undefined;

  // Bugsnag's own delivery would store a failed report on the phone and send it later, even
  // after consent was withdrawn. So each is posted here, once, and then discarded.
  async function deliver(event: Event) {
    if (allowed) {
      const headers = { 'Bugsnag-Api-Key': apiKey, 'Bugsnag-Payload-Version': '4' };
      await axios
        .post(url, toReport(event, allowed, appVersion), { headers, timeout: TIMEOUT_MS })
        .catch(drop);
    }
    return false;
  }

  const start = async (key: string) =>
    (await loadBugsnag()).createClient({
      apiKey: key,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      logger: null,
      onError: deliver,
    });

  return {
    allow(ids) {
      allowed = ids;
      if (apiKey) (client ??= start(apiKey)).catch(drop);
    },
    forbid() {
      allowed = undefined;
    },
    report(error) {
      if (allowed) client?.then((bugsnag) => bugsnag.notify(error as Error)).catch(drop);
    },
  };
}
