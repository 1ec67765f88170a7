import { sql } from 'kysely';

/** An order that is blind to case and accents, whatever the database's locale. */
export const byName = sql`fold_text(name) collate "C"`;
