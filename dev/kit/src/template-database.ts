import { exitWithError } from '@kitesurf/server/platform/operator-error';
import { createMigratedDatabase, dropDatabase } from './databases';

/** Global setup for test runners: migrates one database, which each test server then clones. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const templateUrl = await createMigratedDatabase().catch(exitWithError);
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
