import { connect } from './db/connect';
import { runPlanCommand } from './plan/plan-command';
import { runCommand } from './run-command';
import { databaseSettings, loadEnvironment, readSettings } from './settings';

await runCommand(async () => {
  const { db } = connect(readSettings(databaseSettings, loadEnvironment()).DATABASE_URL);
  console.log(await runPlanCommand({ db, now: Date.now() }, process.argv.slice(2)));
  await db.destroy();
});
