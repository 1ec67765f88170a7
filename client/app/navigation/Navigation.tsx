import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/components/common/theme';
import type { ScreenName } from '../routes';
import type { Links } from './links';
import type { LaunchLink } from './useLaunchLink';

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

interface NavigationProps {
  links: Links;
  /** Where to open, in place of the link that the system still remembers. */
  launchLink?: LaunchLink;
}

/** Gives each screen of a navigator its address and its title. */
export function Navigation({ links, launchLink, children }: PropsWithChildren<NavigationProps>) {
  const { t } = useTranslation();
  const [initialState] = useState(() =>
    launchLink?.path ? getStateFromPath(launchLink.path, links) : undefined,
  );
  const opensItself = launchLink !== undefined;
  const linking = useMemo(
    () => ({
      prefixes: [createURL('/')],
      config: links,
      getInitialURL: opensItself ? () => null : undefined,
    }),
    [links, opensItself],
  );

  // The route passed to `formatter` is stale after a state reset, as on Back after a reload.
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState<string>();
  const updateRouteName = () => setRouteName(navigationRef.getCurrentRoute()?.name);
  const title =
    routeName && routeName !== 'Tabs'
      ? t('shell.pageTitle', { screen: t(`screens.${routeName as ScreenName}`) })
      : t('common.appName');

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      onReady={updateRouteName}
      onStateChange={() => {
        updateRouteName();
        launchLink?.forget();
      }}
      documentTitle={{ formatter: () => title }}
    >
      {children}
    </NavigationContainer>
  );
}
