import { getFocusedRouteNameFromRoute, useNavigationState } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { useSession } from '@/hooks/useSession';
import { stackScreens, tabScreens } from '../screens';
import { linksTo, type Links } from './links';
import { AllowedTabsContext } from './menu';
import { Navigation } from './Navigation';
import { Rail } from './Rail';
import { screensFor } from './screen-entry';
import { frameScreen } from './ScreenFrame';
import { getPanelOptions, Stack, stackOptions } from './stack';
import { TabNavigator } from './TabNavigator';
import type { LaunchLink } from './useLaunchLink';

const links: Links = {
  // A page or form opened by its address gets the tabs beneath it, to go back to.
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: linksTo(tabScreens) }, ...linksTo(stackScreens) },
};

/** Where there is room, a page keeps the rail beside it, marking the tab that it came from. */
function BesideRail({ children }: PropsWithChildren) {
  const isWide = useIsWide();
  const tab = useNavigationState(
    ({ routes: [tabs] }) => tabs && getFocusedRouteNameFromRoute(tabs),
  );
  return (
    <View className="flex-1 flex-row">
      {isWide && <Rail active={tab ?? 'Today'} />}
      {frameScreen({ children })}
    </View>
  );
}

const framePage = ({ children }: PropsWithChildren) =>
  frameScreen({ children: <BesideRail>{children}</BesideRail> });

export function MemberNavigator({ launchLink }: { launchLink: LaunchLink }) {
  const { role } = useSession().member;
  const panelOptions = getPanelOptions(useIsWide());
  const allowedTabs = useMemo(() => screensFor(role, tabScreens).map(({ name }) => name), [role]);

  return (
    <AllowedTabsContext value={allowedTabs}>
      <Navigation links={links} launchLink={launchLink}>
        <Stack.Navigator screenOptions={stackOptions} screenLayout={frameScreen}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {screensFor(role, stackScreens).map(({ name, component, panel }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              layout={panel ? frameScreen : framePage}
              options={panel ? panelOptions : { presentation: 'card' }}
            />
          ))}
        </Stack.Navigator>
      </Navigation>
    </AllowedTabsContext>
  );
}
