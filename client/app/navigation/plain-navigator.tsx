import { linksTo, type Links } from './links';
import { Navigation } from './Navigation';
import { listScreens, type StackScreens } from './screen-entry';
import { frameScreen } from './ScreenFrame';
import { Stack, stackOptions } from './stack';

/** A few screens and nothing else: any other address leads to the first of them. */
export function createPlainNavigator(registry: StackScreens) {
  const screens = listScreens(registry);
  const links: Links = { initialRouteName: screens[0]?.name, screens: linksTo(registry) };

  return function PlainNavigator() {
    return (
      <Navigation links={links}>
        <Stack.Navigator screenOptions={stackOptions} screenLayout={frameScreen}>
          {screens.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </Navigation>
    );
  };
}
