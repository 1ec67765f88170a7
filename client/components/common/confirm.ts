import type { IconName } from './Icon';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  icon?: IconName;
}

let pending: (Question & { resolve: (confirmed: boolean) => void }) | undefined;
const listeners = new Set<() => void>();

function setPending(next: typeof pending) {
  pending = next;
  listeners.forEach((listener) => listener());
}

/** Opens a confirmation dialog. Resolves to false if it is dismissed or replaced by another. */
export function confirm(question: Question): Promise<boolean> {
  pending?.resolve(false);
  return new Promise((resolve) => {
    setPending({
      ...question,
      resolve(confirmed) {
        setPending(undefined);
        resolve(confirmed);
      },
    });
  });
}

export const getPendingConfirmation = () => pending;

export function subscribeToConfirmations(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
