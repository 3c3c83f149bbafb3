import '../stack/selectTestStack';

import { runNodeProcess } from '../stack/runNodeProcess';
import { runScript } from '../stack/runScript';
import { startBackend } from '../stack/startBackend';

runScript(async (addCleanup) => {
  await startBackend(addCleanup);
  return runNodeProcess([require.resolve('jest/bin/jest'), ...process.argv.slice(2)], addCleanup);
});
