import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './fixtures';

// The page is scanned after each step. A step is the name of a button, or [role, name].
const TOURS = {
  meet: [
    'Continue scoring',
    'Filters',
    /^Options/,
    ['menuitem', 'Edit'],
    /^Hosting/,
    'Add opponent',
  ],
  lineup: [
    'Continue scoring',
    'Line-ups',
    'Options for Maya Alvarez',
    ['menuitem', 'Exhibition'],
    'From another team',
  ],
  'event scoring': [
    'Continue scoring',
    /^Floor/,
    'Calculator',
    'Add a judge',
    'Back',
    'Routine options',
  ],
  'score entry': [/Holiday Classic/, 'Options for Vault'],
  'team results': [
    /Lakeside/,
    'Team Results',
    /High JV.*Team total/,
    'Options for Northgate High JV',
    ['menuitem', 'Add deduction'],
    'Back',
    'Options for Northgate High JV',
    ['menuitem', 'Enter totals only'],
  ],
  report: [/Lakeside/, 'Meet Report', /Sort by$/, 'Close', 'Email'],
  hosting: [
    /Harvest/,
    'Awards',
    'Print or save as PDF',
    'Cancel',
    'Back',
    'Entries',
    'Number everyone',
  ],
  roster: [
    ['tab', 'Roster'],
    /^Northgate/,
    /^JV/,
    /^Priya Nair/,
    'Email',
    'Back',
    'Options for Priya Nair',
    ['menuitem', 'Share latest result as picture'],
  ],
  'team season': [
    ['tab', 'Roster'],
    /^Northgate/,
    'Options for Northgate High Varsity',
    ['menuitem', 'View scores'],
    'Options for Northgate High Varsity',
    ['menuitem', 'Next season'],
  ],
  tabs: [
    ['tab', 'Meets'],
    ['tab', 'Progress'],
    ['radio', 'Bar'],
    'Add target',
    'Back',
    ['tab', 'Home'],
    'Search',
    'Back',
    'New Gymnast',
  ],
  settings: [
    ['tab', 'Settings'],
    /^Sync/,
    'Back',
    /^Restore/,
    'Back',
    /^Targets/,
    'Back',
    'Events',
    'Add event',
  ],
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

test('the import screens and their preview have no serious axe violation', async ({ openApp }) => {
  const app = await openApp('?sample', { reducedMotion: 'reduce' });
  await app.pressButton('Continue scoring');
  await app.selectMenuItem('Winter Classic', 'Import CSV');

  await app.pickFile(
    Buffer.from(
      'Name,Club,Level,VT,Shirt\nMaya Alvarez,Northgate High,7,5,YM\nIvy Stone,Elm,3,9,\nAda Fox,Elm,3,91,',
    ),
  );
  await app.getByRole('button', 'Preview').waitFor();
  expect.soft(await listSeriousViolations(app.page)).toEqual([]);

  await app.pressButton('Preview');
  await app.getByRole('radio', /5\.000/).waitFor();
  expect(await listSeriousViolations(app.page)).toEqual([]);
});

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
