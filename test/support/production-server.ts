import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { connectApi } from './client';

const REPOSITORY_ROOT = resolve(import.meta.dirname, '../..');
const MAX_LOG_LINES = 10_000;

interface ProductionOptions {
  databaseUrl: string;
  /** Environment variables. `SMTP_URL` must name a mail server that the caller started. */
  settings: { SMTP_URL: string } & NodeJS.Dict<string>;
  /** The directory in which the server looks for `.env` and `client/dist/web`. */
  cwd?: string;
}

async function spawnServer(command: string, args: string[], options: ProductionOptions) {
  const env = {
    PATH: process.env.PATH,
    DATABASE_URL: options.databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'https://nightjar.example.com',
    MAIL_FROM: 'hello@example.com',
    ...options.settings,
  };
  const child = spawn(command, args, { cwd: options.cwd, env });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const log: string[] = [];
  const origin = await new Promise<string>((resolveOrigin, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (log.length < MAX_LOG_LINES) log.push(line);
        const address = /Server listening at ([^"]+)/.exec(line)?.[1];
        if (address) resolveOrigin(address);
      });
    }
    void exitCode.then(() => reject(new Error(log.join('\n'))));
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

export type ProductionServer = Awaited<ReturnType<typeof spawnServer>>;

/** Runs `npm start` on the output of an earlier `npm run build`. */
export const runNpmStart = (options: ProductionOptions) =>
  spawnServer('npm', ['start'], { cwd: REPOSITORY_ROOT, ...options });

/** Builds only the server, into a temporary directory, which is also the default `cwd`. */
export async function buildProductionServer() {
  const outputDirectory = join(REPOSITORY_ROOT, 'server/node_modules/.cache', randomUUID());
  const buildScript = join(REPOSITORY_ROOT, 'server/build.js');
  await promisify(execFile)(process.execPath, [buildScript, outputDirectory]);
  const entryPoint = join(outputDirectory, 'main.js');
  return {
    outputDirectory,
    start: (options: ProductionOptions) =>
      spawnServer(process.execPath, [entryPoint], { cwd: outputDirectory, ...options }),
    remove: () => rm(outputDirectory, { recursive: true }),
  };
}
