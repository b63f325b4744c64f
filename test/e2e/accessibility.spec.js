import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './fixtures';

// The page is scanned after each step. A step is the name of a button, or [role, name].
const TOURS = {
  scoring: [
    'Continue scoring',
    /Grace Yoon/,
    'Back',
    /^Vault/,
    'Back',
    /^Options/,
    ['menuitem', 'Edit'],
  ],
  results: [
    /Lakeside/,
    'Team Results',
    /High JV/,
    'Back',
    'Meet Report',
    /Sort by$/,
    'Close',
    'Email',
  ],
  roster: [['tab', 'Roster'], /^Northgate/, /^JV/, /^Priya Nair/, 'Email', 'Back', 'Edit'],
  tabs: [['tab', 'Meets'], ['tab', 'Progress'], ['radio', 'Bar'], ['tab', 'Home'], 'Search'],
  settings: [['tab', 'Settings'], /^Sync/, 'Back', 'Events', 'Add event'],
};

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // Paper hides the back arrow's glyph from screen readers on phones, but not in a browser.
    .exclude('[aria-label="Back"] [role="img"]')
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const themeName of ['Podium', 'Midnight']) {
  for (const [tourName, steps] of Object.entries(TOURS)) {
    test(`the ${tourName} screens have no serious axe violation in ${themeName}`, async ({
      openApp,
    }) => {
      const app = await openApp('?sample', { reducedMotion: 'reduce' });
      await app.openTab('Settings');
      await app.pressControl('radio', themeName);
      await app.openTab('Home');
      for (const step of steps) {
        await (Array.isArray(step) ? app.pressControl(...step) : app.pressButton(step));
        expect.soft(await listSeriousViolations(app.page), `after ${step}`).toEqual([]);
      }
    });
  }
}

test('Help & Feedback opens a user guide with no serious axe violation', async ({ openApp }) => {
  const app = await openApp();
  await app.openTab('Settings');
  const [helpPage] = await Promise.all([
    app.page.context().waitForEvent('page'),
    app.pressButton(/^Help & Feedback/),
  ]);
  await expect(helpPage.getByRole('heading', { name: 'Score a meet' })).toBeVisible();
  expect(await listSeriousViolations(helpPage)).toEqual([]);
});
