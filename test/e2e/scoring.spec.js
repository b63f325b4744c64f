import { expect } from '@playwright/test';
import { buildDataset } from '../support/buildDataset';
import {
  openRestoredMeet,
  scoreAlternately,
  setLineups,
  startInputCount,
  TAP_PAUSE_MS,
} from './dualMeet';
import { importRoster, test } from './fixtures';

test('from an empty app to an emailed report, across a reload', async ({ openApp }) => {
  const app = await openApp();
  await app.pressButton(/Add a school/);
  await app.typeText('Name', 'Northgate High');
  await app.pressButton('Save');
  await app.pressButton(/Add a team/);
  await app.typeText('Name', 'Varsity');
  await app.pressButton('Save');
  await app.pressButton(/Add a gymnast/);
  await app.typeText('First name', 'Maya');
  await app.typeText('Last name', 'Alvarez');
  await app.pressButton(/^Level/);
  await app.pressControl('radio', 'Level 7');
  await app.pressButton('Save & add another');
  await app.typeText('First name', 'Tessa');
  await app.typeText('Last name', 'Chen');
  await app.pressButton('Save');
  await app.pressButton('New Meet');
  await app.typeText('Name', 'Winter Classic');
  await app.pressButton('Save');

  await app.pressButton(/Maya Alvarez/);
  await app.page.keyboard.type('9.5\n9,2\n9\n930');
  await expect(app.getByRole('status')).toContainText('37.000');
  await app.pressButton('Save & next');
  await expect(app.getField('Vault')).toBeFocused();
  await app.page.keyboard.type('9.6');
  await app.pressButton('Save');
  await app.pressButton(/^Vault/);
  await expect(app.getByRole('img', 'Saved')).toHaveCount(2);

  await app.page.reload();
  await app.pressButton('Continue scoring');
  await app.pressButton('Meet Report');
  await app.pressButton('VT, sort by Vault');
  await app.pressButton('Email');
  await app.pressButton('Open email');
  const [html, csv] = await app.downloadFiles();
  expect(html.text).toMatch(/Tessa Chen.*9\.600.*partial.*Maya Alvarez.*37\.000/s);
  expect(csv.text.split('\r\n').slice(1, -1)).toEqual([
    ',Tessa,Chen,Northgate High,Varsity,Level 7,9.600,,,,9.600,partial,1,,,',
    '1,Maya,Alvarez,Northgate High,Varsity,Level 7,9.500,9.200,9.000,9.300,37.000,,2,1,1,1',
  ]);
});

test('a dual meet takes at most 4.2 taps and keys a score, and every total is right', async ({
  openApp,
}) => {
  const gymnastIndexes = [...Array(20).keys()];
  const eventIndexes = [0, 1, 2, 3];
  const getHundredths = (gymnastIndex, eventIndex) => 825 + 5 * gymnastIndex + 10 * eventIndex;

  const app = await openApp();
  await importRoster(
    app,
    gymnastIndexes.map((index) => `${index < 10 ? 'East' : 'West'},Varsity,Gymnast,No${index},F,7`),
  );
  await app.pressButton('New Meet');
  await app.typeText('Name', 'Dual');
  await app.pressControl('checkbox', 'East');
  await app.pressControl('checkbox', 'West');
  await app.pressButton('Save');

  const getInputCount = await startInputCount(app);
  await app.pressButton(/^Vault/);
  for (const eventIndex of eventIndexes) {
    for (const gymnastIndex of gymnastIndexes) {
      await expect(app.getField(`Gymnast No${gymnastIndex}`)).toBeFocused();
      await app.page.keyboard.type(String(getHundredths(gymnastIndex, eventIndex)));
      await app.pressButton('Next');
    }
    await app.page.waitForTimeout(TAP_PAUSE_MS);
    await app.pressButton(/^(Next: \w+|Done)$/);
  }
  const inputsPerScore = (await getInputCount()) / 80;
  expect(inputsPerScore).toBeGreaterThan(3);
  expect(inputsPerScore).toBeLessThanOrEqual(4.2);

  await app.pressButton(/^Floor/);
  for (const index of gymnastIndexes) {
    const field = app.getField(`Gymnast No${index}`);
    await field.scrollIntoViewIfNeeded();
    await expect(field.locator('../..').getByRole('img', { name: 'Saved' })).toBeVisible();
  }
  await app.page.reload();
  await app.pressButton('Open meet');
  for (const index of gymnastIndexes) {
    const row = app.getByRole('button', new RegExp(`Gymnast No${index} `));
    await row.scrollIntoViewIfNeeded();
    await expect(row).toContainText((33.6 + 0.2 * index).toFixed(3));
  }
  await app.pressButton('Team Results');
  await expect(app.getByRole('button', /Team total/)).toHaveText([
    /West.*111\.600.*Vault27\.450Bars27\.750Beam28\.050Floor28\.350/,
    /East.*105\.600.*Vault25\.950Bars26\.250Beam26\.550Floor26\.850/,
  ]);
});

test('two teams alternating on different events take at most 5.5 taps and keys a score', async ({
  openApp,
}) => {
  // The top three score 9.125, 9.225 and 9.325 at home, and a point less away.
  const buildTeam = (school, points, events, totals) => ({
    school,
    rotations: events.map((event, index) => ({
      event,
      total: totals[index],
      routines: [2, 0, 3, 1].map((tenths) => ({
        name: `${school} No${(tenths + index) % 5}`,
        keys: `${points}${tenths}25`,
      })),
    })),
  });
  const teams = [
    buildTeam(
      'West',
      9,
      ['Vault', 'Bars', 'Beam', 'Floor'],
      ['27.675', '55.350', '83.025', '110.700'],
    ),
    buildTeam(
      'East',
      8,
      ['Bars', 'Vault', 'Floor', 'Beam'],
      ['24.675', '49.350', '74.025', '98.700'],
    ),
  ];
  const gymnasts = Object.fromEntries(
    teams.flatMap(({ school }) =>
      [0, 1, 2, 3, 4].map((index) => [`${school} No${index}`, { school }]),
    ),
  );
  const app = await openApp();
  await openRestoredMeet(app, buildDataset({ gymnasts, meets: [{}] }));
  await setLineups(app, teams);

  const getInputCount = await startInputCount(app);
  await scoreAlternately(app, teams);
  const inputsPerScore = (await getInputCount()) / 32;
  expect(inputsPerScore).toBeGreaterThan(4);
  expect(inputsPerScore).toBeLessThanOrEqual(5.5);
});

test('an event that is preloaded during a long press opens on its first open score', async ({
  openApp,
}) => {
  const scores = Object.fromEntries(
    [...Array(40).keys()].map((index) => [`Gymnast No${index}`, index < 25 ? [9] : []]),
  );
  const app = await openApp();
  await openRestoredMeet(app, buildDataset({ meets: [{ scores }] }));
  await app.getByRole('button', /^Vault/).click({ delay: 400 });
  await expect(app.getField('Gymnast No25')).toBeFocused();
  await expect(app.getField('Gymnast No25')).toBeInViewport({ ratio: 1 });
  await expect(app.getField('Gymnast No24')).toBeInViewport();
});

test('the sixth event and the All Around stay in view in the space above a small keyboard', async ({
  openApp,
}) => {
  const app = await openApp('?sample');
  await app.pressButton(/Ironwood/);
  await app.pressButton(/Marcus Bell/);
  await app.page.setViewportSize({ width: 320, height: 320 });
  for (let index = 0; index < 6; index += 1) await app.pressButton('Next field');
  await expect(app.getField('High Bar')).toBeFocused();
  await expect(app.getField('High Bar')).toBeInViewport({ ratio: 1 });
  await expect(app.getByRole('status')).toBeInViewport({ ratio: 1 });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a meet on 2026-01-10 shows as the 10th in ${timezoneId}`, async ({ openApp }) => {
    const app = await openApp('?sample', { timezoneId });
    await app.pressButton('Continue scoring');
    await app.selectMenuItem('Winter Classic', 'Edit');
    await app.pressButton(/^Date/);
    await app.typeText('Date picker', '2026-01-10');
    await app.pressButton('Save');
    await expect(app.getText('Jan 10, 2026 · Northgate Fieldhouse')).toBeVisible();
  });
}
