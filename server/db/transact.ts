import pg from 'pg';
import type { Db } from './connect';

const DEADLOCK_DETECTED = '40P01';

/** Runs `work` all or none. Of two deadlocked writers PostgreSQL ends one, which starts over. */
export async function transact<T>(db: Db, work: (db: Db) => Promise<T>, retries = 2): Promise<T> {
  try {
    return await db.transaction().execute(work);
  } catch (error) {
    const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
    if (deadlocked && retries > 0) return transact(db, work, retries - 1);
    throw error;
  }
}
