import { resolve } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { runCommand } from './run-command';
import { loadEnvironment, readSettings, serverSettings } from './settings';
import { startServer } from './start-server';

const DRAIN_MS = 25_000;

await runCommand(async () => {
  const settings = readSettings(serverSettings, loadEnvironment());
  const { log, stop } = await startServer(settings, resolve('client/dist/web'));
  closeWithGrace({ delay: DRAIN_MS, logger: log }, async ({ signal, err }) => {
    if (err) log.fatal({ err }, 'stopping');
    else log.info({ signal }, 'stopping');
    await stop();
  });
});
