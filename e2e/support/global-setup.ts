import createTemplateDatabase from '@kitesurf/kit/template-database';
import { buildWebExport } from '@kitesurf/kit/web-export';

export default async function prepareRun() {
  const dropTemplate = await createTemplateDatabase();
  await buildWebExport().catch(async (error) => {
    await dropTemplate();
    throw error;
  });
  return dropTemplate;
}
