import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { buildMeetDataset } from '../support/buildDataset';
import { getListProps, pressButton, typeText } from '../support/renderApp';
import { openMaya, openVault } from '../support/scoringHelpers';

const buildUnscoredMeet = (gymnastCount) =>
  buildMeetDataset(
    Object.fromEntries(
      Array.from({ length: gymnastCount }, (_, index) => [`Gymnast ${index}`, []]),
    ),
  );

// React creates a new props object for every element that re-renders.
const listInputProps = () =>
  screen
    .UNSAFE_getAllByType(TextInput)
    .map(({ props }) => props)
    .filter((props) => props.inputMode === 'decimal');

async function listRenderedInputs(performAction) {
  const previousProps = listInputProps();
  await performAction();
  return listInputProps()
    .filter((props) => !previousProps.includes(props))
    .map((props) => props['aria-label']);
}

describe.each([10, 1000])('Score by event with %i gymnasts', (gymnastCount) => {
  beforeEach(async () => {
    await openVault(buildUnscoredMeet(gymnastCount));
    typeText('Gymnast 0', '9');
    await pressButton('Next');
    typeText('Gymnast 1', '9');
  });

  test('a keystroke re-renders only its own row', async () => {
    const listProps = getListProps();
    expect(await listRenderedInputs(() => typeText('Gymnast 1', '9.5'))).toEqual(['Gymnast 1']);
    expect(getListProps() === listProps).toBe(true);
  });

  test('Next re-renders only the two rows that it moves between', async () => {
    const listProps = getListProps();
    expect(await listRenderedInputs(() => pressButton('Next'))).toEqual(['Gymnast 1', 'Gymnast 2']);
    expect(getListProps() === listProps).toBe(true);
  });
});

test('a keystroke in Score Entry re-renders only its own row', async () => {
  await openMaya(buildMeetDataset({ 'Maya Alvarez': [] }));
  typeText('Vault', '9');
  expect(await listRenderedInputs(() => typeText('Vault', '9.5'))).toEqual(['Vault']);
});

test('a correction in Score Entry does not re-render the meet’s list', async () => {
  await openMaya(buildMeetDataset({ 'Maya Alvarez': [9], 'Tessa Chen': [8] }));
  const listProps = getListProps();
  typeText('Vault', '9.5');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /Maya Alvarez/ })).toHaveTextContent(/9\.500/);
  expect(getListProps() === listProps).toBe(true);
});
