import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';
import { CrashBoundary } from '@/components/crash/CrashBoundary';

function ScreenFrame({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const { key } = useRoute();
  const isOtherTab = useNavigationState(
    ({ type, routes, index }) => type === 'tab' && routes[index]?.key !== key,
  );
  // In a browser, covered screens stay in the page, where the Tab key would still reach them.
  const covered = Platform.select({
    web: { inert: !isFocused, className: isOtherTab ? 'invisible flex-1' : 'flex-1' },
  });

  return (
    <View className="flex-1" {...covered}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

/** Lets each screen load and fail by itself, leaving the menu and the others usable. */
export const frameScreen = ({ children }: PropsWithChildren) => (
  <ScreenFrame>{children}</ScreenFrame>
);
