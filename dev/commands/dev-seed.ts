import path from 'node:path';
import { parseArgs } from 'node:util';
import { openSession } from '../company/account';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demo-logins';
import { seedStandsFile } from '../demo/stands-file';
import { isResponding } from '../processes/node-process';
import { runCommand } from './support/run-command';
import { loadSettings } from './support/settings';

runCommand(async () => {
  const { values } = parseArgs({ options: { stands: { type: 'string' } } });
  if (!values.stands)
    throw new Error('Usage: npm run dev:seed -- --stands FILE.geojson');
  const { apiUrl } = loadSettings();
  if (!(await isResponding(`${apiUrl}/health`))) {
    throw new Error(
      `No server answers at ${apiUrl}. Start \`npm run dev\` first.`,
    );
  }

  const administrator = await openSession(apiUrl, '/auth/login', {
    email: DEMO_LOGINS.administrator.email,
    password: DEMO_PASSWORD,
  });
  // npm runs scripts in the repository's root; INIT_CWD is where it was called.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', values.stands);
  const { regionName, standCount, skippedFeatures } = await seedStandsFile(
    administrator,
    filePath,
  );
  skippedFeatures.forEach((description) =>
    console.warn(`Skipped ${description}`),
  );
  console.log(
    `Loaded ${standCount} stands into the new region "${regionName}".`,
  );
});
