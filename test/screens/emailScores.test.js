import { screen } from '@testing-library/react-native';
import { buildDataset } from '../support/buildDataset';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../support/renderApp';

const DATASET = buildDataset({
  gymnasts: { 'Wes West': { school: 'Westfield' } },
  meets: [
    { scores: { 'Maya Alvarez': [9.5, 9], 'Tessa Chen': [9.25], 'Nora Chen': [9] } },
    {
      name: 'Opener',
      date: '2026-10-01',
      scores: { 'Maya Alvarez': [8], 'Ben Diaz': [8] },
      entries: { 'Maya Alvarez': { teamId: 'westfield-varsity' } },
    },
  ],
});

let services;

beforeEach(async () => {
  services = await launchApp(DATASET);
  await openTab('Meets');
  await pressButton('Email scores');
});

test('cannot send no results', () => {
  expect(screen.getByRole('button', { name: 'Open email' })).toBeDisabled();
});

test('counts the results of the selected gymnasts and meets', async () => {
  await pressControl('checkbox', 'Select all');
  await pressControl('radio', 'Meets 1');
  await pressControl('checkbox', /Opener/);
  expect(screen.getByText('5 results')).toBeOnTheScreen();
});

test('text goes into the body, with only the gymnasts that the search selected', async () => {
  typeText('Search', 'tessa');
  await pressControl('checkbox', 'Select all');
  await pressButton('Open email');
  expect(services.calls.emails).toMatchObject([
    { attachments: [], body: expect.stringContaining('Vault 9.250') },
  ]);
  expect(JSON.stringify(services.calls.emails)).not.toContain('Maya');
});

test('one family’s gymnast is not in the next family’s email', async () => {
  for (const name of [/Maya Alvarez/, /Tessa Chen/]) {
    await pressControl('checkbox', name);
    await pressButton('Open email');
  }
  expect(services.calls.emails[1].body).not.toContain('Maya');
});

test.each([
  ['the file cannot be written', { isFileSystemFull: true }],
  ['the share sheet does not open', { mailResult: 'unavailable', shareResult: 'unavailable' }],
])('keeps the selection for another try if %s', async (_failure, behavior) => {
  Object.assign(services.behavior, behavior);
  await pressControl('checkbox', /Tessa Chen/);
  await pressControl('radio', 'CSV');
  await pressButton('Open email');
  expect(screen.getByRole('checkbox', { name: /Tessa Chen/ })).toBeChecked();
});

test('a CSV is attached', async () => {
  await pressControl('checkbox', /Tessa Chen/);
  await pressControl('radio', 'CSV');
  await pressButton('Open email');
  expect(services.calls.emails[0].attachments).toMatchObject([
    { text: expect.stringContaining('\n,Tessa,Chen') },
  ]);
});

test('text falls back to the share sheet', async () => {
  services.behavior.mailResult = 'unavailable';
  await pressControl('checkbox', /Tessa Chen/);
  await pressButton('Open email');
  expect(services.calls.sharedTexts).toEqual([expect.stringContaining('Tessa Chen')]);
});

test('the footer names only those who are in the email', async () => {
  await pressControl('checkbox', /Ben Diaz/);
  await pressControl('checkbox', /Tessa Chen/);
  expect(screen.getByRole('status')).toHaveTextContent('1 resultTessa Chen');
});

test('the footer says that a picked gymnast has no scores in the picked meets', async () => {
  await pressControl('checkbox', /Ben Diaz/);
  expect(screen.getByText('No scores for Ben Diaz in the picked meets')).toBeOnTheScreen();
});

test('a second format needs no second picking', async () => {
  await pressControl('checkbox', /Tessa Chen/);
  await pressButton('Open email');
  await pressControl('radio', 'HTML');
  await pressButton('Open email');
  expect(services.calls.emails[1].attachments[0].text).toContain('Tessa Chen');
});

test('a sibling who is left ticked is not in the next family’s email', async () => {
  await pressControl('checkbox', /Tessa Chen/);
  await pressControl('checkbox', /Nora Chen/);
  await pressButton('Share');
  await pressControl('checkbox', /Tessa Chen/);
  await pressControl('checkbox', /Maya Alvarez/);
  await pressButton('Share');
  expect(services.calls.sharedTexts[1].match(/Alvarez|Chen/g)).toEqual(['Alvarez']);
});

test('Select all after an email selects everyone', async () => {
  await pressControl('checkbox', /Tessa Chen/);
  await pressButton('Open email');
  await pressControl('checkbox', 'Select all');
  expect(screen.getByRole('checkbox', { name: 'Select all' })).toBeChecked();
});

test('a school’s email omits the scores that a gymnast earned for another school', async () => {
  await pressButton('Back');
  await openTab('Home');
  await pressButton('Search');
  typeText('Search by name', 'Northgate');
  await advanceTime(1000);
  await pressButton(/^Northgate/);
  await pressButton('Email');
  await pressButton('Open email');
  expect(services.calls.emails[0].body.split('Opener')[1].match(/Maya|Ben/g)).toEqual(['Ben']);
});
