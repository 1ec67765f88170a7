import { useLayoutEffect } from 'react';
import { getPendingConfirmation } from './confirm';
import { ConfirmHost } from './ConfirmHost';
import { clearLastToast } from './toast';
import { ToastHost } from './ToastHost';

function resetOverlays() {
  clearLastToast();
  getPendingConfirmation()?.resolve(false);
}

/** Hosts toasts and confirmation dialogs. Unmounting discards both, so none outlives a session. */
export function Overlays() {
  // A layout effect, so that the reset precedes the passive clean-up of every `ToastHost`.
  useLayoutEffect(() => resetOverlays, []);
  return (
    <>
      <ToastHost position="bottom" />
      <ConfirmHost />
    </>
  );
}
