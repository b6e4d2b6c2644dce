import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { loadDemo, waitForContent } from './support/demo';
import { test } from './support/fixtures';

const VARIANTS = [
  { name: 'light, English, 390 wide', language: 'en', options: { colorScheme: 'light' } },
  {
    name: 'dark, Portuguese, 320 wide',
    language: 'pt',
    options: { colorScheme: 'dark', locale: 'pt-BR', viewport: { width: 320, height: 640 } },
  },
];

/** Also saves a screenshot in the test's output directory, for review by eye. */
async function auditScreen(phone, name) {
  await waitForContent(phone);
  await phone.page.screenshot({
    path: test.info().outputPath(`${name}.png`),
    animations: 'disabled',
  });
  const { violations } = await new AxeBuilder({ page: phone.page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 200)}`))
    .toEqual([]);
}

for (const { name, language, options } of VARIANTS) {
  test(
    `every route passes axe: ${name}`,
    { tag: '@accessibility' },
    async ({ server, openPhone }) => {
      test.setTimeout(400_000);
      const { riders, paths } = await loadDemo(server);
      await riders.marina.patch('/me', { language });
      const phone = await openPhone(
        await server.updateRider(riders.marina, { role: 'moderator' }),
        '/',
        options,
      );
      for (const [screenName, path] of Object.entries(paths)) {
        await phone.open(path);
        await auditScreen(phone, screenName);
      }
    },
  );

  test(
    `screens without a route pass axe: ${name}`,
    { tag: '@accessibility' },
    async ({ server, openPhone }) => {
      const { riders } = await loadDemo(server);
      const newRider = await server.addRider();
      for (const rider of [newRider, riders.theo, riders.moderator]) {
        await rider.patch('/me', { language });
      }
      await auditScreen(await openPhone(null, '/', options), 'welcome');
      await auditScreen(await openPhone(newRider, '/', options), 'onboarding');
      await auditScreen(
        await openPhone(
          await server.updateRider(riders.theo, { status: 'suspended' }),
          '/',
          options,
        ),
        'suspended',
      );

      const phone = await openPhone(riders.moderator, '/moderation', options);
      for (const queueIndex of [1, 2, 3, 4]) {
        await phone.page.getByRole('radio').nth(queueIndex).click();
        await auditScreen(phone, `moderation-${queueIndex}`);
      }
      await phone.open('/');
      await phone.tap(/Show map|Ver mapa/);
      await expect(phone.getByRole('button', /^Cumbuco/)).toBeVisible();
      await auditScreen(phone, 'map');
      await phone.tap(/Fortaleza/);
      await auditScreen(phone, 'sheet');
    },
  );
}
