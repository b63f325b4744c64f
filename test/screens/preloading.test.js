import { screen } from '@testing-library/react-native';
import { FlatList, TextInput } from 'react-native';
import { buildDataset, buildMeetDataset } from '../support/buildDataset';
import {
  getFocusedLabel,
  launchApp,
  openMeet,
  openTab,
  pressButton,
  releaseButton,
  selectMenuItem,
  touchButton,
  typeText,
} from '../support/renderApp';

const MAYA_SCORED = buildMeetDataset({ 'Maya Alvarez': [9], 'Tessa Chen': [] });

const countMountedTexts = (text) =>
  screen.queryAllByText(text, { includeHiddenElements: true }).length;

// React creates a new props object for every element that re-renders.
const getListProps = () => screen.UNSAFE_getAllByType(FlatList).at(-1).props;

describe('touching a meet on Home', () => {
  beforeEach(async () => {
    await launchApp(MAYA_SCORED);
    await touchButton(/Winter Classic/);
  });

  test('mounts its page without showing it', () => {
    expect(countMountedTexts('Score by event')).toBe(1);
    expect(screen.queryByText('Score by event')).toBeNull();
  });

  test('leaves no list to render on release', async () => {
    const listProps = getListProps();
    await releaseButton(/Winter Classic/);

    expect(screen.getByText('Tessa Chen')).toBeOnTheScreen();
    expect(getListProps() === listProps).toBe(true);
  });

  test('does not prevent deleting the meet', async () => {
    await openTab('Meets');
    await selectMenuItem('Winter Classic', 'Delete');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Winter Classic/ })).toBeNull();
  });

  test('does not keep data that changes before the page opens', async () => {
    await openTab('Roster');
    await selectMenuItem('Tessa Chen', 'Delete');
    await pressButton('Delete');
    await openTab('Meets');
    await openMeet(/^(?!Options).*Winter Classic/);

    expect(screen.getByRole('button', { name: /Maya Alvarez/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Tessa Chen/ })).toBeNull();
  });
});

test('touching a row of the Meets tab mounts no screen', async () => {
  await launchApp(MAYA_SCORED);
  await openTab('Meets');
  await touchButton(/^(?!Options).*Winter Classic/);

  expect(countMountedTexts('Score by event')).toBe(0);
});

test('a meet does not inherit the initial filter of a preloaded one', async () => {
  const scores = { 'Maya Alvarez': [9], 'Tessa Chen': [] };
  await launchApp(
    buildDataset({ meets: [{ scores }, { name: 'Fall Open', date: '2026-11-07', scores }] }),
  );
  await touchButton(/Winter Classic/);
  await openTab('Meets');
  await pressButton(/^(?!Options).*Fall Open/);

  expect(screen.getByRole('radio', { name: 'All 2' })).toBeChecked();
});

describe('touching a tile of a meet', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp(MAYA_SCORED);
    await openMeet();
    TextInput.prototype.focus.mockClear();
  });

  test.each([/^Vault/, 'Meet Report'])('leaves no list to render on release: %s', async (name) => {
    await touchButton(name);
    const listProps = getListProps();
    await releaseButton(name);

    expect(screen.queryByText('Score by event')).toBeNull();
    expect(getListProps() === listProps).toBe(true);
  });

  test('focuses the first open score only on release', async () => {
    await touchButton(/^Vault/);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();

    await releaseButton(/^Vault/);
    expect(getFocusedLabel()).toBe('Tessa Chen');
  });

  test('does not keep the screen awake', async () => {
    await touchButton(/^Vault/);

    expect(services.calls.keepAwakeTags.size).toBe(0);
  });

  test('does not change the initial focus of another event', async () => {
    await touchButton(/^Vault/);
    await pressButton(/^Beam/);

    expect(getFocusedLabel()).toBe('Maya Alvarez');
  });

  test('preloads a screen that the next navigation unmounts', async () => {
    await touchButton('Meet Report');
    expect(countMountedTexts('Email')).toBe(1);

    await pressButton(/Tessa Chen/);
    expect(countMountedTexts('Email')).toBe(0);
  });

  test('preloads a screen that follows the store once it opens', async () => {
    await pressButton('Meet Report');
    await pressButton(/Maya Alvarez/);
    typeText('Vault', '9.5');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Maya Alvarez/ })).toHaveTextContent(/9\.500/);
  });
});
