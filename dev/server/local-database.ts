import pg from 'pg';

export const localDatabaseUrl = () =>
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/nightjar_dev';

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same server. */
export const siblingUrl = (url: string, name: string) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export class DatabaseUnreachable extends Error {}

async function run(url: string, statement: string) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    if (error.code === NO_SUCH_DATABASE) throw error;
    throw new DatabaseUnreachable(
      `Cannot reach PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start it, or set DATABASE_URL to one where you may create databases.`,
    );
  });
  await client.query(statement).finally(() => client.end());
}

const quotedName = (url: string) => pg.escapeIdentifier(new pg.Client(url).database ?? '');

export async function ensureDatabase(url: string, template = 'template0') {
  try {
    await run(url, 'select 1');
  } catch (error) {
    if (error instanceof DatabaseUnreachable) throw error;
    const create = `create database ${quotedName(url)} encoding 'UTF8' template ${template}`;
    await run(siblingUrl(url, 'postgres'), create);
  }
}

export const dropDatabase = (url: string) =>
  run(siblingUrl(url, 'postgres'), `drop database if exists ${quotedName(url)} with (force)`);
