import {
  loadEnvironment,
  readSettings,
  serverSettings,
  SetupError,
} from '@nightjar/server/settings';
import closeWithGrace from 'close-with-grace';
import * as z from 'zod';
import { startDevServer, type DevServerOptions } from './dev-server';
import { ensureDatabase, getLocalDatabaseUrl } from './local-database';

const { HOST, PORT } = serverSettings.shape;
const devSettings = z.object({ HOST, PORT, APP_PORT: PORT.unwrap().default(8081) });

async function startFromEnvironment(onMail: DevServerOptions['onMail']) {
  const environment = loadEnvironment();
  const { HOST: host, PORT: port, APP_PORT: appPort } = readSettings(devSettings, environment);
  const databaseUrl = getLocalDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const settings = {
    ...environment,
    PUBLIC_URL: environment.PUBLIC_URL || `http://localhost:${appPort}`,
  };
  const server = await startDevServer({ databaseUrl, host, port, settings, onMail });
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await server.stop();
  });
  return { server, appPort };
}

/** Runs the dev server until a signal stops it. A startup error exits the process with code 1. */
export const launchDevServer = (onMail?: DevServerOptions['onMail']) =>
  startFromEnvironment(onMail).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EADDRINUSE') console.error(`${error.message}: set PORT to a free one.`);
    else console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
