import { problemText } from '@/i18n/errors';
import { Text } from '../Text';

export function FieldError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <Text role="alert" variant="small" tone="conflict" className="px-1">
      {problemText(error)}
    </Text>
  );
}
