import { loadEnvironment, SetupError } from '@nightjar/server/settings';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/nightjar_dev';

/** `DATABASE_URL` from the environment or `.env`. A blank value counts as unset. */
export const getLocalDatabaseUrl = () =>
  loadEnvironment().DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;

const NO_SUCH_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** The address of another database on the same server. */
export const siblingUrl = (url: string, name: string) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

async function executeStatement(url: string, statement: string) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    if (error.code === NO_SUCH_DATABASE) throw error;
    throw new SetupError(
      `Cannot reach PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start it, or set DATABASE_URL to one where you may create databases.`,
    );
  });
  try {
    await client.query(statement);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new SetupError(
      `PostgreSQL refused the role ${client.user} (${error.message}): grant it CREATEDB, or set DATABASE_URL to use another role.`,
    );
  } finally {
    await client.end();
  }
}

const quotedName = (url: string) => pg.escapeIdentifier(new pg.Client(url).database ?? '');

export async function ensureDatabase(url: string, template = 'template0') {
  try {
    await executeStatement(url, 'select 1');
  } catch (error) {
    if (error instanceof SetupError) throw error;
    const create = `create database ${quotedName(url)} encoding 'UTF8' template ${template}`;
    await executeStatement(siblingUrl(url, 'postgres'), create);
  }
}

export const dropDatabase = (url: string) =>
  executeStatement(
    siblingUrl(url, 'postgres'),
    `drop database if exists ${quotedName(url)} with (force)`,
  );
