import { confirmDiscard } from './confirm-discard';
import { FormFooter, type FormStatus } from './FormFooter';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  form: FormStatus;
  submitLabel?: string;
}

/** A form too short for a screen of its own. */
export function FormSheet({ form, submitLabel, onClose, ...sheet }: FormSheetProps) {
  const close = () => (form.dirty ? void confirmDiscard(onClose) : onClose());
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={<FormFooter form={form} submitLabel={submitLabel} onCancel={close} />}
    />
  );
}
