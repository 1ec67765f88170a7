export function onWriteInOtherTab(prefix: string, listener: (newValue: string | null) => void) {
  function onStorage({ key, newValue }: StorageEvent) {
    if (key?.startsWith(prefix)) listener(newValue);
  }
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
