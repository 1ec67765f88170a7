import { type ComponentType, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { Spinner } from '@/components/common/Spinner';

/**
 * Wraps a screen whose code a browser downloads on first use. `React.lazy` does not fit: it caches
 * a failed download, so Retry could never succeed, and Suspense shows its fallback for 300 ms.
 */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
) {
  let cachedScreen: ComponentType<Props> | undefined;

  return function LazyScreen(props: Props) {
    const [Screen, setScreen] = useState(() => cachedScreen);
    const { showBoundary } = useErrorBoundary();

    useEffect(() => {
      if (Screen) return;
      importScreen().then((imported) => {
        cachedScreen = imported;
        setScreen(() => imported);
      }, showBoundary);
    }, [Screen, showBoundary]);

    if (Screen) return <Screen {...props} />;
    return (
      <View className="flex-1 items-center justify-center">
        <Spinner />
      </View>
    );
  };
}
