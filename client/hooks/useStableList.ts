import { useState } from 'react';
import { shallowEqual } from 'react-redux';

/** The same array from render to render for as long as it holds the same items. */
export function useStableList<Item>(list: readonly Item[]) {
  const [kept, keep] = useState(list);
  if (shallowEqual(kept, list)) return kept;
  keep(list);
  return list;
}
