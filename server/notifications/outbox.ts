import { MINUTE, toIso } from '@nightjar/domain/time/dates';
import type { Insertable, Selectable } from 'kysely';
import type { PublicContext } from '../context';
import type { Tables } from '../db/tables';

export type Message = Selectable<Tables['messages']>;
export type NewMessage = Omit<Insertable<Tables['messages']>, 'dueAt'>;

/** Longer than the senders' time-outs together, and all that a killed server's message loses. */
const LEASE = 2 * MINUTE;

/** Not yet run, so that it can be part of a larger statement. Needs one message or more. */
export const insertMessages = ({ db, now }: PublicContext, messages: readonly NewMessage[]) =>
  db.insertInto('messages').values(messages.map((message) => ({ ...message, dueAt: toIso(now) })));

/** The messages go out if and when the caller's transaction commits. */
export async function queueMessages(context: PublicContext, messages: readonly NewMessage[]) {
  if (messages.length > 0) await insertMessages(context, messages).execute();
}

/**
 * Takes the most pressing of the due messages by putting them off. That way no lock is held while
 * a slow server is spoken to, and they come due again by themselves if this process dies.
 */
export async function claimMessages({ db, now }: PublicContext, most: number) {
  const claimed = await db
    .with(
      (cte) => cte('due').materialized(),
      (query) =>
        query
          .selectFrom('messages')
          .select('id')
          .where('dueAt', '<=', toIso(now))
          .orderBy('expiresAt')
          .orderBy('id')
          .limit(most)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('messages')
    .set((eb) => ({ dueAt: toIso(now + LEASE), attempts: eb('attempts', '+', 1) }))
    .where('id', 'in', (eb) => eb.selectFrom('due').select('id'))
    .returningAll()
    .execute();
  return claimed.sort((a, b) => a.id - b.id);
}

/** Waits 2, 4, 8 … seconds, and at most five minutes. */
export const retryLater = ({ db, now }: PublicContext, { id, attempts }: Message) =>
  db
    .updateTable('messages')
    .set({ dueAt: toIso(now + Math.min(1000 * 2 ** attempts, 5 * MINUTE)) })
    .where('id', '=', id)
    .execute();

export const removeMessage = ({ db }: PublicContext, { id }: Message) =>
  db.deleteFrom('messages').where('id', '=', id).execute();
