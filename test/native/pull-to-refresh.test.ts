import { expect, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { startTransition, useState } from 'react';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

test('a pending refresh does not delay an unrelated transition', () => {
  const { result } = renderHook(() => {
    const [scrollOffset, setScrollOffset] = useState(0);
    return { scrollOffset, setScrollOffset, ...usePullToRefresh(() => new Promise(() => {})) };
  });

  act(() => result.current.onRefresh());
  act(() => startTransition(() => result.current.setScrollOffset(100)));

  expect(result.current).toMatchObject({ refreshing: true, scrollOffset: 100 });
});
