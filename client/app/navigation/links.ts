import { date, durationMin, instant } from '@nightjar/domain/model/fields';
import type { LinkingOptions } from '@react-navigation/native';
import * as z from 'zod';
import type { StackParams } from '../routes';
import { listScreens, type StackScreens, type TabScreens } from './screen-entry';

export type Links = NonNullable<LinkingOptions<StackParams>['config']>;

const orNothing = (schema: z.ZodType) => (text: string) => schema.safeParse(text).data;

/** A parameter reads the same on every screen, and one that was mistyped is left out. */
const parse = {
  date: orNothing(date),
  startAt: orNothing(instant),
  from: orNothing(instant),
  to: orNothing(instant),
  view: orNothing(z.enum(['day', 'week'])),
  as: orNothing(z.enum(['duplicate', 'followUp', 'rebook'])),
  durationMin: orNothing(z.coerce.number().pipe(durationMin)),
  visitIds: (text: string) => text.split(','),
};

export const linksTo = (screens: TabScreens | StackScreens) =>
  Object.fromEntries(listScreens(screens).map(({ name, path }) => [name, { path, parse }]));
