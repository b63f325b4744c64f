import { expect } from '@playwright/test';
import { buildDataset, buildMeetDataset, VAULT_ID } from '../support/buildDataset';
import { openRestoredMeet } from './dualMeet';
import { test } from './fixtures';

for (const gymnastCount of [9, 40]) {
  test(`Score by event focuses the last of ${gymnastCount} gymnasts if only she is open`, async ({
    openApp,
  }) => {
    const names = Array.from({ length: gymnastCount - 1 }, (_, index) => `Ann Lee${index}`);
    const scores = Object.fromEntries(names.map((name) => [name, [9]]));
    const app = await openApp();
    await openRestoredMeet(app, buildMeetDataset(scores, { gymnasts: { 'Nia Young': {} } }));
    await app.pressButton(/^Vault/);
    await app.getField(names.at(-5)).waitFor();
    await expect(app.getField('Nia Young')).toBeFocused();
  });
}

test('a substitute who is borrowed from another team takes the focus', async ({ openApp }) => {
  const dataset = buildDataset({
    gymnasts: { 'Maya Alvarez': {}, 'Ann Lee': { team: 'JV' } },
    meets: [{ routines: { 'Maya Alvarez': { [VAULT_ID]: { order: 1 } } } }],
  });
  const app = await openApp();
  await openRestoredMeet(app, dataset);
  await app.pressButton(/^Vault/);
  await app.pressButton('Add a substitute');
  await app.pressControl('radio', /^Ann Lee/);
  await expect(app.getField('Ann Lee')).toBeFocused();
});
