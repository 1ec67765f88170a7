import { useEffect } from 'react';
import { getPendingConfirmation } from './confirm';
import { ConfirmHost } from './ConfirmHost';
import { ToastHost } from './ToastHost';

/** Hosts toasts and confirmation dialogs. Unmounting discards both, so none outlives a session. */
export function Overlays() {
  useEffect(() => () => getPendingConfirmation()?.resolve(false), []);
  return (
    <>
      <ToastHost position="bottom" />
      <ConfirmHost />
    </>
  );
}
