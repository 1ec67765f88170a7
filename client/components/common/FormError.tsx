import { errorText } from '@/i18n/errors';
import { Banner } from './Banner';

export function FormError({ error }: { error: unknown }) {
  return error ? <Banner tone="conflict" text={errorText(error)} /> : null;
}
