import type { Role } from '@nightjar/domain/model/member';
import { hasAccess, type Access } from '@nightjar/domain/rights';
import type { ComponentType } from 'react';
import type { ScreenProps, StackParams, TabParams, TabProps } from '../routes';

interface ScreenEntry<Props = object> {
  path: string;
  access: Access;
  /** Opens over the screen that it came from, instead of in its place. */
  panel?: true;
  component: ComponentType<Props>;
}

export type TabScreens = { [Name in keyof TabParams]?: ScreenEntry<TabProps<Name>> };
export type StackScreens = { [Name in keyof StackParams]?: ScreenEntry<ScreenProps<Name>> };

/** The registry has checked each component against its own route; a navigator takes them alike. */
export function listScreens<Screens extends TabScreens | StackScreens>(screens: Screens) {
  const entries = Object.entries(screens) as [keyof Screens & string, ScreenEntry][];
  return entries.map(([name, entry]) => ({ name, ...entry }));
}

export const screensFor = <Screens extends TabScreens | StackScreens>(
  role: Role,
  screens: Screens,
) => listScreens(screens).filter(({ access }) => hasAccess(role, access));
