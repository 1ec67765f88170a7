import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { DEMO_PASSWORD, demoLogins } from '@nightjar/dev/server/demo/logins';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildWeeklySeries } from '../support/populated-company';
import { connectApi, refusal } from '../support/client';
import { createTeam } from '../support/company';
import { createDatabase } from '../support/database';

const spawnDevServer = (databaseUrl) =>
  spawn('npm', ['run', '--silent', 'dev:server'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, DATABASE_URL: databaseUrl, HOST: '', PORT: '0', TZ: 'Europe/Berlin' },
  });

async function readOrigin(child) {
  for await (const line of createInterface({ input: child.stdout })) {
    const origin = /http:\S+/.exec(line)?.[0];
    if (origin) return origin;
  }
  throw new Error(`dev:server exited before listening: ${await text(child.stderr)}`);
}

describe('npm run dev:server, on a database that does not exist yet,', () => {
  let database, child, origin;
  const server = { api: (token) => connectApi(origin, token) };

  beforeAll(async () => {
    database = await createDatabase();
    await database.drop();
    child = spawnDevServer(database.url);
    origin = await readOrigin(child);
  });
  afterAll(async () => {
    child.kill();
    await database.drop();
  });

  test('listens on loopback', () => {
    expect(new URL(origin).hostname).toBe('127.0.0.1');
  });

  test('loads no demo data', async () => {
    const credentials = { email: demoLogins().admin, password: DEMO_PASSWORD };
    expect((await refusal(server.api().signIn(credentials))).status).toBe(401);
  });

  test('returns a stored date unchanged under TZ=Europe/Berlin', async () => {
    const startDate = `${new Date().getFullYear() + 1}-06-29`;
    const team = await createTeam(server);
    const { id } = await team.api.createSeries({ ...buildWeeklySeries(team, '09:00'), startDate });
    expect((await team.api.getSeries({ id })).startDate).toBe(startDate);
  });

  test('stops when npm receives SIGTERM', async () => {
    child.kill('SIGTERM');
    await once(child, 'exit');
    await expect(fetch(`${origin}/health`)).rejects.toThrow();
  });
});

test('npm run dev:server reports an unreachable database in one line', async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  const child = spawnDevServer(`postgres://user@127.0.0.1:${listener.address().port}/nightjar`);
  expect(await text(child.stderr)).toMatch(/^Cannot reach PostgreSQL at .*set DATABASE_URL.*\n$/);
});
