import { screen } from '@testing-library/react-native';
import { buildDataset } from '../support/buildDataset';
import { launchApp, openMeet, pressButton, pressControl, relaunchApp } from '../support/renderApp';

const DATASET = buildDataset({
  meets: [
    {
      isHosted: true,
      scores: {
        'Ann Lee': [9.5, 8, 9, 9],
        'Bea Lee': [9, 9.5, 9, 9],
        'Cat Lee': [8, 9, 9, 9],
        'Dee Lee': [9, 9, 9],
      },
      entries: { 'Dee Lee': { division: 'Senior' } },
    },
  ],
});

const listNames = () => screen.getAllByText(/^\w+ Lee$/).map((text) => text.props.children);

async function selectGroup(name) {
  await pressButton(/, Group$/);
  await pressControl('radio', name);
}

let services;

beforeEach(async () => {
  services = await launchApp(DATASET);
  await openMeet();
  await pressButton('Awards');
});

test('opens on the top half of the first event, with first place last', () => {
  expect(listNames()).toEqual(['Bea Lee', 'Ann Lee']);
});

test('Next keeps the chosen depth', async () => {
  await pressButton(/Places awarded$/);
  await pressControl('radio', 'Everyone');
  await pressButton('Next: Bars');
  expect(listNames()).toEqual(['Ann Lee', 'Cat Lee', 'Bea Lee']);
});

test('the chosen depth survives a restart', async () => {
  await pressButton(/Places awarded$/);
  await pressControl('radio', '1 place');
  await relaunchApp(services);
  await openMeet();
  await pressButton('Awards');
  expect(listNames()).toEqual(['Ann Lee']);
});

test('the next group follows the All Around', async () => {
  await pressControl('tab', 'AA');
  await pressButton('Next: Level 7 · Senior');
  expect(listNames()).toEqual(['Dee Lee']);
});

test('the warning of a missing routine opens that score sheet', async () => {
  await selectGroup(/Senior/);
  await pressButton('1 routine still missing: Dee Lee (Floor)');
  expect(screen.getByLabelText('Floor')).toHaveDisplayValue('');
});

test('prints the awards list of the shown group', async () => {
  await pressButton('Print or save as PDF');
  await pressButton('Print');
  expect(services.calls.printedPages[0].match(/(?<=<h1>)[^<]+/g)).toEqual(['Level 7']);
});

test('saves the score cards of the whole meet as a PDF', async () => {
  await pressButton('Print or save as PDF');
  await pressControl('radio', 'Score cards');
  await pressControl('radio', 'Whole meet');
  await pressButton('Save as PDF');
  const [{ name, html }] = services.calls.sharedFiles;
  expect(name).toBe('Score-cards-Winter-Classic-2027-01-09.pdf');
  expect(html.match(/class="card"/g)).toHaveLength(4);
});
