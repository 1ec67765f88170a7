import { HOUR } from '@nightjar/domain/time/dates';
import { Workbox } from 'workbox-window';
import type { WatchReleases } from './releases';

/** Without its service worker, or a connection to renew it, the app runs as it is. */
const carryOn = () => undefined;

export const watchReleases: WatchReleases = (onReady) => {
  // Only a build has a service worker, and a browser only runs one in a secure context.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workbox = new Workbox('/sw.js');
  const reload = () => window.location.reload();

  workbox.addEventListener('waiting', () =>
    onReady(() => {
      workbox.addEventListener('controlling', reload);
      workbox.messageSkipWaiting();
    }),
  );
  // Another tab switched over. This one may hold a half-filled form, so it waits to be asked.
  workbox.addEventListener('controlling', ({ isUpdate, isExternal }) => {
    if (isUpdate || isExternal) onReady(reload);
  });

  workbox.register().catch(carryOn);
  setInterval(() => void workbox.update().catch(carryOn), HOUR);
};
