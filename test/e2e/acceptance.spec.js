import { expect } from '@playwright/test';
import { OTHER_PIN, SAMPLE_PIN } from '../../dev/sample/samplePins';
import { importRoster, test } from './fixtures';

async function enablePassword(app) {
  await app.openTab('Settings');
  await app.pressControl('switch', 'Password');
  await app.typeText('New PIN or password', SAMPLE_PIN);
  await app.typeText('Type it again', SAMPLE_PIN);
  await app.pressButton('Turn on');
  await app.getText('Password is on').waitFor();
}

async function exportBackup(app) {
  await app.openTab('Settings');
  await app.pressButton(/^Backup/);
  return (await app.downloadFiles())[0].path;
}

async function previewSync(app, path) {
  await app.openTab('Settings');
  await app.pressButton(/^Sync/);
  await app.pickFile(path);
}

test('acceptance check 6: five wrong entries pause the lock screen for 30 s', async ({
  openApp,
}) => {
  const app = await openApp();
  await enablePassword(app);
  await app.page.clock.install();
  await app.page.reload();
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await app.typeText('PIN or password', OTHER_PIN);
    await app.pressButton('Unlock');
    await expect(app.getField('PIN or password')).toBeEmpty();
    await app.getByRole('alert').waitFor();
  }
  await expect(app.getByRole('alert')).toContainText('Too many wrong tries');
  await expect(app.getField('PIN or password')).not.toBeEditable();

  await app.page.clock.runFor(30000);
  await app.typeText('PIN or password', SAMPLE_PIN);
  await app.pressButton('Unlock');
  await expect(app.getByRole('tab', 'Home')).toBeVisible();
});

test('acceptance check 7: with the password disabled, a relaunch opens Home', async ({
  openApp,
}) => {
  const app = await openApp();
  await enablePassword(app);
  await app.pressControl('switch', 'Password');
  await app.typeText('Current password', SAMPLE_PIN);
  await app.pressButton('Turn off');
  await app.getText('Password is off').waitFor();
  await app.page.reload();
  await expect(app.getText('Add a school, team and gymnast to begin.')).toBeVisible();
});

test('acceptance check 9: three meets give three points or bars in date order', async ({
  openApp,
}) => {
  const app = await openApp('?sample');
  await app.openTab('Progress');
  await app.pressButton(/Choose a gymnast/);
  await app.pressControl('radio', /Hannah Becker/);
  await app.pressControl('tab', 'Vault');
  const chart = app.getByRole('figure', /^Chart of Vault at 3 meets/);
  // One path for the line, and one per point.
  await expect(chart.locator('path')).toHaveCount(4);

  await app.pressControl('radio', 'Bar');
  const expectedLabels = [];
  for (const meetName of [/Season Opener/, /River Cup/, /Lakeside Sectional/]) {
    expectedLabels.push(
      await app
        .getByRole('button', meetName)
        .getByText(/^\d\.\d{3}$/)
        .textContent(),
    );
  }
  await expect(chart.locator('path')).toHaveCount(3);
  await expect(chart.getByText(/^\d\.\d{3}$/)).toHaveText(expectedLabels);
});

test('acceptance check 10: a sync brings both changes, no duplicates, and nothing the second time', async ({
  openApp,
}) => {
  const deviceA = await openApp();
  const deviceB = await openApp();
  await importRoster(deviceA, ['Northgate,Varsity,Maya,Alvarez,F,7']);
  await previewSync(deviceB, await exportBackup(deviceA));
  await deviceB.pressButton('Sync');

  await deviceA.openTab('Roster');
  await deviceA.pressButton('Add gymnast');
  await deviceA.typeText('First name', 'Tessa');
  await deviceA.typeText('Last name', 'Chen');
  await deviceA.pressButton(/^Level/);
  await deviceA.pressControl('radio', 'Level 7');
  await deviceA.pressButton('Save');

  await deviceB.openTab('Roster');
  await deviceB.selectMenuItem('Maya Alvarez', 'Edit');
  await deviceB.typeText('Last name', 'Ortiz');
  await deviceB.pressButton('Save');

  const path = await exportBackup(deviceB);
  await previewSync(deviceA, path);
  await deviceA.pressButton('Sync');
  await deviceA.openTab('Roster');
  await expect(deviceA.getByRole('button', /Level 7/)).toHaveText([/Tessa Chen/, /Maya Ortiz/]);
  await previewSync(deviceA, path);
  await expect(deviceA.getText(/There is nothing to do/)).toBeVisible();
});

test('acceptance check 11: importing a school’s CSV after deleting it restores it', async ({
  openApp,
}) => {
  const app = await openApp('?sample');
  await app.openTab('Roster');
  await app.selectMenuItem('Roster', 'Export CSV');
  await app.pressControl('checkbox', /Northgate High/);
  await app.pressButton('Export');
  const [csv] = await app.downloadFiles();
  await app.pressButton('Back');
  await app.selectMenuItem('Northgate High', 'Delete');
  await app.pressButton('Delete');
  await expect(app.getByRole('button', /gymnasts$/)).toHaveCount(2);

  await app.selectMenuItem('Roster', 'Import CSV');
  await app.pickFile(csv.path);
  await app.pressButton('Import');
  await expect(app.getByRole('button', 'Northgate High 2 teams · 10 gymnasts')).toBeVisible();
});

test('acceptance check 12: searching "ann" groups gymnasts, teams, meets and schools', async ({
  openApp,
}) => {
  const app = await openApp('?sample');
  await app.pressButton('Search');
  await app.typeText('Search by name', 'ann');
  await expect(app.getByRole('heading').or(app.getByRole('button', /ann/i))).toContainText([
    'Gymnasts',
    'Anna Okafor',
    'Teams',
    'Flyers',
    'Meets',
    'Annual Harvest Invite',
    'Schools',
    'Savannah Gym Club',
  ]);
});
