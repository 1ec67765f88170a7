import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { connectApi } from './client';

const ROOT = resolve(import.meta.dirname, '../..');
const LINES_KEPT = 10_000;

interface ProductionOptions {
  databaseUrl: string;
  /** As in the environment. `SMTP_URL` names a mail server of the caller's. */
  settings: { SMTP_URL: string } & NodeJS.Dict<string>;
  /** Where it looks for `.env` and `client/dist/web`; by default a folder with neither. */
  cwd?: string;
}

async function launch(folder: string, { databaseUrl, settings, cwd = folder }: ProductionOptions) {
  const env = {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'https://nightjar.example.com',
    MAIL_FROM: 'hello@example.com',
    ...settings,
  };
  const child = spawn(process.execPath, [join(folder, 'main.js')], { cwd, env });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const log: string[] = [];
  const origin = await new Promise<string>((listening, failed) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (log.length < LINES_KEPT) log.push(line);
        const address = /Server listening at ([^"]+)/.exec(line)?.[1];
        if (address) listening(address);
      });
    }
    void exitCode.then(() => failed(new Error(log.join('\n'))));
  });
  return {
    origin,
    child,
    log,
    api: (token?: string) => connectApi(origin, token),
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ProductionServer = Awaited<ReturnType<typeof launch>>;

/** Builds the server into a folder of its own. Each `start` runs it as `npm start` does. */
export async function buildProductionServer() {
  const folder = join(ROOT, 'server/node_modules/.cache', randomUUID());
  await promisify(execFile)(process.execPath, [join(ROOT, 'server/build.js'), folder]);
  return {
    folder,
    start: (options: ProductionOptions) => launch(folder, options),
    remove: () => rm(folder, { recursive: true }),
  };
}
