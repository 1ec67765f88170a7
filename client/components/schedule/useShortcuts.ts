import type { DragStore } from './drag/drag-store';
import type { Commands } from './toolbar/commands';
import { useKeys } from './useKeys';
import type { Period } from './usePeriod';
import { usePreferences } from './usePreferences';

export function useShortcuts(period: Period, commands: Commands, store: DragStore) {
  const { zoomIn, zoomOut } = usePreferences();
  const plain: Record<string, (() => void) | undefined> = {
    t: () => period.go({ date: period.today }),
    d: () => period.setView('day'),
    w: () => period.setView('week'),
    j: () => period.stepPeriod(1),
    k: () => period.stepPeriod(-1),
    g: () => commands.open('date'),
    '/': () => commands.open('customer'),
    n: commands.addVisit,
    f: commands.findTime,
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
  };

  useKeys(({ key, ctrlKey, metaKey, altKey, shiftKey }) => {
    if (altKey || store.get()) return false;
    const withControl = key === 'z' && !shiftKey ? commands.undo : undefined;
    const command = ctrlKey || metaKey ? withControl : plain[key.toLowerCase()];
    command?.();
    return command !== undefined;
  });
}
