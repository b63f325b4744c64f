import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './appDriver';

/**
 * `openApp(query, contextOptions)` opens the preview as a new device. A console error fails the
 * test.
 */
export const test = baseTest.extend({
  async openApp({ browser }, provideFixture) {
    const errors = [];
    const contexts = [];

    await provideFixture(async (query = '', contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(error.message));
      await page.goto(`/${query}`);
      await page.locator('body.launched').waitFor();
      return createAppDriver(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

/** From a fresh Home. Each row is "school,team,first name,last name,gender,level". */
export async function importRoster(app, rows) {
  await app.pressButton('Import CSV');
  await app.pickFile(
    Buffer.from(['school,team,first_name,last_name,gender,level', ...rows].join('\n')),
  );
  await app.pressButton('Import');
  await app.getText(/^Imported: /).waitFor();
}
