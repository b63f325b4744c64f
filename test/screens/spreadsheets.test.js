import { screen } from '@testing-library/react-native';
import { isLive } from '../../src/domain';
import { buildMeetDataset } from '../support/buildDataset';
import {
  launchApp,
  openTab,
  pickFile,
  pressButton,
  pressControl,
  selectMenuItem,
  toggleSwitch,
  typeText,
} from '../support/renderApp';
import { describeGymnasts } from '../support/spreadsheetHelpers';
import { loadStoredDataset, loadStoredValues } from '../support/storeHelpers';

const ROSTER_HEADER = 'school,team,first_name,last_name,gender,level';
let services;

const pickLines = (...lines) => pickFile(services, lines.join('\n'));
const loadGymnasts = async () => describeGymnasts(await loadStoredDataset(services));

async function selectOption(chipName, optionName) {
  await pressButton(chipName);
  await pressControl('radio', optionName);
}

beforeEach(async () => {
  services = await launchApp(buildMeetDataset({ 'Maya Alvarez': [9.5, 9, 8] }));
  await openTab('Roster');
  await selectMenuItem('Roster', 'Import CSV');
});

describe('the preview of a roster', () => {
  beforeEach(() =>
    pickLines(
      ROSTER_HEADER,
      'Northgate,Varsity,Maya,Alvarez,F,8',
      'Northgate,Varsity,Bo,Lee,M,5',
      'Acme,A,Cy,Dunn,M,5',
      'Acme,A,,Fox,M,5',
    ),
  );

  test.each([
    '1 new · 1 already here',
    'Line 5 · Fox',
    'first_name is blank',
    'Gender: Women → Mixed',
  ])('shows %j', (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('keeps an existing gymnast’s level by default', async () => {
    await pressButton('Import');
    expect(await loadGymnasts()).toContain('Maya / Alvarez, Northgate, Varsity, F, Level 7');
  });

  test('updates her level on request', async () => {
    await pressControl('checkbox', /Also update 1 gymnast’s level/);
    await pressButton('Import');
    expect(await loadGymnasts()).toContain('Maya / Alvarez, Northgate, Varsity, F, Level 8');
  });

  test('the notice counts changes as well as new gymnasts', async () => {
    await pressControl('checkbox', /Also update 1 gymnast’s level/);
    await pressButton('Import');
    expect(await screen.findByText('Imported: 2 gymnasts, 2 changes')).toBeOnTheScreen();
  });

  test('imports only the selected schools', async () => {
    await pressControl('checkbox', /Acme/);
    await pressButton('Import');
    expect((await loadStoredDataset(services)).schools).toMatchObject([{ name: 'Northgate' }]);
  });

  test('can be gone back on', async () => {
    await pressButton('Import');
    await openTab('Settings');
    await pressButton(/^Restore/);
    await pressButton(/Before a sync, import or merge/);
    await pressButton('Restore');
    expect((await loadStoredDataset(services)).gymnasts.filter(isLive)).toHaveLength(1);
  });
});

test('warns about a gymnast who is on another team of the school', async () => {
  await pickLines(ROSTER_HEADER, 'Northgate,JV,Maya,Alvarez,F,7');
  expect(screen.getByText(/^Maya Alvarez will be added a second time/)).toBeOnTheScreen();
});

test('pasted cells take a reassigned column and a typed school', async () => {
  services.behavior.clipboardText = 'Name\tStage\nIvy Stone\tXG';
  await pressButton('Paste cells');
  await selectOption('Not used, Stage', 'Level');
  await pressButton('Northgate, School');
  await pressButton('Add school');
  typeText('Name', 'Elm Gym');
  await pressButton('Save');
  await pressButton('Preview');
  await pressButton('Import');
  expect(await loadGymnasts()).toContain('Ivy / Stone, Elm Gym, Xcel Gold, F, Xcel Gold');
});

test('an empty clipboard says what to do', async () => {
  await pressButton('Paste cells');
  expect(screen.getByText(/^There is nothing to paste/)).toBeOnTheScreen();
});

describe('scores without a meet', () => {
  beforeEach(() => pickLines('Name,Vault', 'Maya Alvarez,9.7'));

  test('need a name for the new meet', async () => {
    await pressButton('Preview');
    expect(screen.getByText('Name the new meet, or choose another')).toBeOnTheScreen();
  });

  test('go to a new hosted meet', async () => {
    typeText('Meet name', 'State');
    await toggleSwitch('I’m hosting this meet');
    await pressButton('Preview');
    await pressButton('Import');
    expect((await loadStoredDataset(services)).meets[1]).toMatchObject({
      name: 'State',
      isHosted: true,
    });
  });

  test('replace a stored score when the user picks the file’s', async () => {
    await selectOption('New meet, Meet', /Winter Classic/);
    await pressButton('Preview');
    await pressControl('radio', 'File 9.700');
    await pressButton('Import');
    expect(await loadStoredValues(services)).toEqual([9000, 8000, 9700]);
  });
});

test('scores that a meet already holds add no second meet', async () => {
  await pickLines('Name,VT,UB,BB', 'Maya Alvarez,9.5,9,8');
  await pressButton('Preview');
  expect(screen.getByText('There is nothing new to import.')).toBeOnTheScreen();
});

test('a season asks for the gymnast and the order of day and month', async () => {
  await pickLines('Meet,Date,Vault', 'Opener,3/10/2026,9');
  await selectOption('Choose, Gymnast', /Maya Alvarez/);
  await selectOption('Choose, Day and month', 'Oct 3, 2026');
  await pressButton('Preview');
  await pressButton('Import');
  expect((await loadStoredDataset(services)).meets[1]).toMatchObject({
    name: 'Opener',
    date: '2026-10-03',
  });
});

test('says so if every row is skipped', async () => {
  await pickLines(ROSTER_HEADER, 'Acme,A,,Fox,M,5');
  expect(screen.getByText('No row could be read. The reasons are below.')).toBeOnTheScreen();
});

test('stores past results at the level chosen in the preview', async () => {
  await pickLines('Name,Meet,Date,VT', 'Maya Alvarez,State,2026-03-14,9');
  await selectOption('Level 7, Level of these results', 'Level 6');
  await screen.findByRole('button', { name: 'Level 6, Level of these results' });
  await pressButton('Import');
  const { entries } = await loadStoredDataset(services);
  expect(entries.map(({ levelId }) => levelId).sort()).toEqual(['level-6', 'level-7']);
});
