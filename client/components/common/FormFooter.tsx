import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { FormError } from './FormError';

/** What a form's frame needs to know about it. */
export interface FormStatus {
  submit: () => unknown;
  busy?: boolean;
  /** Leaving now would lose something. */
  dirty?: boolean;
  error?: unknown;
}

interface FormFooterProps {
  form: FormStatus;
  submitLabel?: string;
  onCancel: () => void;
}

/** A failure shows here, beside the button that was pressed, however far the form has scrolled. */
export function FormFooter({ form, submitLabel, onCancel }: FormFooterProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 gap-3">
      <FormError error={form.error} />
      <View className="flex-row gap-2">
        <Button
          large
          variant="outline"
          className="flex-1"
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <Button
          large
          className="flex-1"
          label={submitLabel ?? t('common.save')}
          busy={form.busy}
          onPress={() => form.submit()}
        />
      </View>
    </View>
  );
}
