import { createContext, use } from 'react';
import type { IconName } from '@/components/common/Icon';
import type { TabParams } from '../routes';

export type MenuName = keyof TabParams;

/** In the order of the menu. */
export const menuIcons: Record<MenuName, IconName> = {
  Today: 'home',
  Schedule: 'calendar-month',
  Customers: 'groups',
  Reports: 'bar-chart',
  Catalogs: 'science',
  Team: 'engineering',
  Settings: 'settings',
  More: 'more-horiz',
};

const underMore: MenuName[] = ['Catalogs', 'Team', 'Settings'];

/** The tabs that the member's role may open. */
export const AllowedTabsContext = createContext<MenuName[]>([]);

export function useMenu() {
  const allowed = use(AllowedTabsContext);
  const names = (Object.keys(menuIcons) as MenuName[]).filter((name) => allowed.includes(name));
  return {
    all: names,
    rail: names.filter((name) => name !== 'More'),
    bar: names.filter((name) => !underMore.includes(name)),
    more: names.filter((name) => underMore.includes(name)),
  };
}
