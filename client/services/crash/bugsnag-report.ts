import type { Event } from '@bugsnag/expo';
import type { CrashIds } from './crash-service';

type CrashEvent = Pick<Event, 'errors' | 'severity' | 'unhandled' | 'device'>;

/** Bugsnag takes `errorClass` from the thrown value's `name`, which can be a customer's name. */
const ERROR_CLASS_PATTERN = /^[A-Za-z]*(Error|Exception)$/;

/** Omits `errorMessage`, which can contain user input. */
function sanitizeError({ errorClass, errorMessage, type, stacktrace }: Event['errors'][number]) {
  // `Error.stack` starts with the message, whose lines the stack parser can read as frames.
  const frames = stacktrace.filter(
    ({ file, lineNumber, columnNumber }) =>
      lineNumber && columnNumber && !errorMessage.includes(file),
  );
  return {
    errorClass: ERROR_CLASS_PATTERN.test(errorClass) ? errorClass : 'Error',
    type,
    stacktrace: frames.map(({ file, method, lineNumber, columnNumber }) => ({
      file: file.replace(/[?#].*/, ''),
      method,
      lineNumber,
      columnNumber,
    })),
  };
}

/** Builds the body for Bugsnag's Error Reporting API from an allowlist of `event` fields. */
export const buildPayload = (event: CrashEvent, ids: CrashIds, version: string) => ({
  notifier: { name: 'Nightjar', version, url: 'https://github.com/bugsnag/bugsnag-js' },
  events: [
    {
      exceptions: event.errors.map(sanitizeError),
      severity: event.severity,
      unhandled: event.unhandled,
      app: { version },
      device: { osName: event.device.osName, osVersion: event.device.osVersion },
      user: { id: ids.memberId },
      metaData: { company: { id: ids.companyId } },
      request: { clientIp: '[REDACTED]' },
    },
  ],
});
