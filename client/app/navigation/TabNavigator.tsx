import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { usePush } from '@/components/today/usePush';
import { useIsWide } from '@/hooks/useIsWide';
import type { TabParams } from '../routes';
import { tabScreens } from '../screens';
import { BottomBar } from './BottomBar';
import { useMenu } from './menu';
import { Rail } from './Rail';
import { listScreens } from './screen-entry';
import { frameScreen } from './ScreenFrame';

const Tab = createBottomTabNavigator<TabParams>();

// Browser history has an entry per tab switch; Android's back stack deduplicates the tabs.
const backBehavior = Platform.OS === 'web' ? 'fullHistory' : 'history';

export function TabNavigator() {
  usePush();
  const isWide = useIsWide();
  const Menu = isWide ? Rail : BottomBar;
  const tabs = useMenu().all.flatMap((name) =>
    listScreens(tabScreens).filter((tab) => tab.name === name),
  );

  return (
    <Tab.Navigator
      backBehavior={backBehavior}
      screenLayout={frameScreen}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={({ state }) => <Menu active={state.routes[state.index]?.name} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
