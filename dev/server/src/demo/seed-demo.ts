import { getLocalTime } from '@kitesurf/domain/local-time';
import type { Context } from '@kitesurf/server/context';
import { createServer } from '@kitesurf/server/server';
import { refreshActivity } from './activity';
import { importDemoCatalogue } from './catalogue';
import { seedCommunity } from './community';
import { createDemoRiders, signInDemoRiders } from './riders';

/** Seeds an empty database through the API, on a private port so that no client sees it half done. */
export async function seedDemo(context: Context): Promise<void> {
  const { db, clock } = context;
  const { api } = await createServer(context);
  const baseUrl = await api.listen({ host: '127.0.0.1', port: 0 });

  if (!(await db.selectFrom('riders').select('id').limit(1).executeTakeFirst())) {
    await importDemoCatalogue(db, clock.now());
    await createDemoRiders(context, baseUrl);
    await seedCommunity(
      await signInDemoRiders(baseUrl),
      getLocalTime(clock.now(), 'America/Fortaleza').date,
    );
  }
  try {
    await refreshActivity(await signInDemoRiders(baseUrl), clock.now());
  } catch (error) {
    // Expected once someone has deleted, blocked or suspended a demo rider.
    console.warn(`Today's demo activity is incomplete. ${String(error)}`);
  }
  await api.close();
}
