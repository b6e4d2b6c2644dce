import process from 'node:process';
import { register } from 'tsx/esm/api';

/** Starts a real server with the demo, on the same clock as the app under test. */
export default async function startServer() {
  register();
  const { seedDemo } = await import('@kitesurf/dev-server/demo/seed-demo');
  const { default: createTemplateDatabase } = await import('@kitesurf/kit/template-database');
  const { TestServer } = await import('@kitesurf/kit/test-server');

  const dropTemplate = await createTemplateDatabase();
  const server = new TestServer();
  await server.start({ overrideParts: () => ({ clock: { now: () => new Date() } }) });
  await dropTemplate();
  await seedDemo(server.firstInstance.context);
  process.env.EXPO_PUBLIC_API_URL = server.url;
  // Keeps Node's fetch, where the preset would install a mock of Expo's.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
  globalThis.testServer = server;
}
