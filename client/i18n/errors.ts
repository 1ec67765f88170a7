import { ApiError } from '@nightjar/domain/api/errors';
import { problems } from '@nightjar/domain/problems';
import { t } from 'i18next';
import { UnreachableError } from '@/services/errors';

type ProblemKey = keyof typeof problems;

const problemKeys = new Map<string, ProblemKey>(
  (Object.keys(problems) as ProblemKey[]).map((key) => [problems[key], key]),
);

/** Translates what a schema or the server said about one field. */
export function problemText(message: string): string {
  const key = problemKeys.get(message);
  return key ? t(`problems.${key}`) : message;
}

/** Words anything that was thrown for the person using the app. Text is taken as already worded. */
export function errorText(error: unknown): string {
  if (typeof error === 'string') return problemText(error);
  if (error instanceof ApiError) {
    const [problem] = Object.values(error.body.fields ?? {});
    return problem ? problemText(problem) : t(`errors.code.${error.code}`);
  }
  if (!(error instanceof UnreachableError)) return t('errors.unknown');
  return t(error.timedOut ? 'errors.timeout' : 'errors.offline');
}
