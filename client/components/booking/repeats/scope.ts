import type { Visit } from '@nightjar/domain/model/visit';

/** How far a change to a visit of a repeat reaches. */
export const scopes = ['one', 'following'] as const;
export type Scope = (typeof scopes)[number];

export const hasFollowing = ({ seriesId, status }: Visit) =>
  seriesId !== null && status === 'scheduled';
