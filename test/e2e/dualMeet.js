import { expect } from '@playwright/test';
import { toBackupText } from '../support/buildDataset';

// Longer than the interval within which two taps count as one.
export const TAP_PAUSE_MS = 400;

/** From a fresh Home: restores `dataset` and opens its meet. */
export async function openRestoredMeet(app, dataset) {
  await app.openTab('Settings');
  await app
    .getByRole('button', /^Restore/)
    .first()
    .click();
  await app.pickFile(Buffer.from(toBackupText(dataset)));
  await app.pressButton('Restore');
  await app.getText('Backup restored').waitFor();
  await app.page.reload();
  await app.openTab('Meets');
  await app.pressButton(/\d Winter Classic/);
}

/** Starts counting taps and keys. Returns a function that resolves to their number so far. */
export async function startInputCount({ page }) {
  await page.evaluate(() => {
    window.inputCount = 0;
    for (const type of ['pointerdown', 'keydown']) {
      window.addEventListener(type, () => (window.inputCount += 1), true);
    }
  });
  return () => page.evaluate(() => window.inputCount);
}

// A team is `{ school, rotations: [{ event, total, routines: [{ name, keys }] }] }`, where `event` is
// the label of a tab, and `total` the team's running total after it.

/** From Meet detail, and back to it. */
export async function setLineups(app, teams) {
  await app.pressButton('Line-ups');
  for (const { school, rotations } of teams) {
    await app.pressButton('Change team');
    await app.pressControl('radio', `${school} Varsity`);
    for (const { event, routines } of rotations) {
      await app.openTab(event);
      for (const { name } of routines) await app.pressButton(new RegExp(`^Add ${name},`));
    }
  }
  await app.pressButton('Done');
}

/** From Meet detail: scores `teams` in turn, routine by routine, and checks each running total. */
export async function scoreAlternately(app, teams) {
  const turns = teams[0].rotations.flatMap(({ routines }, rotationIndex) =>
    routines.flatMap((_routine, index) =>
      teams.map(({ school, rotations }) => {
        const rotation = rotations[rotationIndex];
        const total = index === routines.length - 1 && rotation.total;
        return { school, event: rotation.event, total, ...rotation.routines[index] };
      }),
    ),
  );

  await app.pressButton(new RegExp(`^${turns[0].event}`));
  await app.getField(turns[0].name).click();
  for (const [index, { school, name, keys, total }] of turns.entries()) {
    const next = turns[index + 1];
    await expect(app.getField(name)).toBeFocused();
    await app.page.keyboard.type(keys);
    await app.pressButton(
      next ? `Switch to ${next.school} Varsity, ${next.event} · ${next.name}` : 'Next',
    );
    if (total) await expect(app.getText(new RegExp(`${school}\\s${total}`))).toBeVisible();
  }
}
