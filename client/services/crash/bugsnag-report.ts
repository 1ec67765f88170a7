import type { Event } from '@bugsnag/expo';
import type { CrashIds } from './crash-service';

type Crash = Pick<Event, 'errors' | 'severity' | 'unhandled' | 'device'>;

/**
 * All that may leave, in the format of Bugsnag's Error Reporting API. An error's message stays
 * behind, since it can quote anything that was typed.
 */
export const toReport = (crash: Crash, { memberId, companyId }: CrashIds, version: string) => ({
  notifier: { name: 'Nightjar', version, url: 'https://github.com/bugsnag/bugsnag-js' },
  events: [
    {
      exceptions: crash.errors.map(({ errorClass, type, stacktrace }) => ({
        errorClass,
        type,
        stacktrace: stacktrace
          // The parser can mistake a line of the message for a frame.
          .filter(({ lineNumber, columnNumber }) => lineNumber && columnNumber)
          .map(({ file, method, lineNumber, columnNumber }) => ({
            file: file.replace(/[?#].*/, ''),
            method,
            lineNumber,
            columnNumber,
          })),
      })),
      severity: crash.severity,
      unhandled: crash.unhandled,
      app: { version },
      device: { osName: crash.device.osName, osVersion: crash.device.osVersion },
      user: { id: memberId },
      metaData: { company: { id: companyId } },
      request: { clientIp: '[REDACTED]' },
    },
  ],
});
