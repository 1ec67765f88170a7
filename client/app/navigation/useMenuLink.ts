import { StackActions, useLinkProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '../routes';
import { menuIcons, type MenuName } from './menu';

/** A menu item is a real link in a browser, and closes any pages that lie over the tabs. */
export function useMenuLink(name: MenuName, active: boolean) {
  const { t } = useTranslation();
  const params = { screen: name };
  const link = useLinkProps<StackParams>({
    screen: 'Tabs',
    params,
    action: StackActions.popTo('Tabs', params),
  });
  const label = t(`screens.${name}`);
  return {
    label,
    icon: menuIcons[name],
    props: {
      ...link,
      'aria-label': label,
      'aria-current': active ? 'page' : undefined,
      accessibilityState: { selected: active },
    },
  };
}
