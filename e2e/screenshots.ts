import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { loadDemo, waitForContent } from './support/demo';
import { test } from './support/fixtures';

const OUTPUT_PATH = fileURLToPath(new URL('../docs/images/overview.png', import.meta.url));
const COLOR_SCHEMES = { spots: 'light', spot: 'light', session: 'dark', share: 'light' };

test("draws the README's picture", async ({ server, openPhone }) => {
  const { riders, paths } = await loadDemo(server);
  const screenshots = [];
  for (const [screen, colorScheme] of Object.entries(COLOR_SCHEMES)) {
    const phone = await openPhone(riders.marina, paths[screen], {
      colorScheme,
      deviceScaleFactor: 1.5,
    });
    await waitForContent(phone);
    screenshots.push(await phone.page.screenshot({ animations: 'disabled' }));
  }
  await sharp(screenshots, {
    join: { across: screenshots.length, shim: 24, background: '#DCE5E9' },
  })
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
});
