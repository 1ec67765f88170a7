export function onWriteInOtherTab(prefix: string, listener: () => void) {
  function onStorage({ key }: StorageEvent) {
    if (key?.startsWith(prefix)) listener();
  }
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
