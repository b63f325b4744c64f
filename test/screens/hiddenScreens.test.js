import { screen } from '@testing-library/react-native';
import { buildMeetDataset } from '../support/buildDataset';
import { launchApp, openTab, pressButton, selectMenuItem, typeText } from '../support/renderApp';

const countOldNames = () =>
  screen.queryAllByText(/Winter Classic/, { includeHiddenElements: true }).length;

beforeEach(async () => {
  await launchApp(buildMeetDataset({ 'Maya Alvarez': [9], 'Tessa Chen': [] }));
  await openTab('Meets');
  await selectMenuItem('Winter Classic', 'Edit');
  typeText('Name', 'Snow Cup');
  await pressButton('Save');
});

test('a hidden screen does not render a change', () => {
  expect(countOldNames()).toBeGreaterThan(0);
});

test('it catches up when it is shown again', async () => {
  await openTab('Home');

  expect(countOldNames()).toBe(0);
});
