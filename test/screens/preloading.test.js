import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { buildMeetDataset } from '../support/buildDataset';
import {
  advanceTime,
  getFocusedLabel,
  getListProps,
  launchApp,
  openMeet,
  openTab,
  pressButton,
  releaseButton,
  touchButton,
  typeText,
} from '../support/renderApp';

const MAYA_SCORED = buildMeetDataset({ 'Maya Alvarez': [9], 'Tessa Chen': [] });

const countMountedTexts = (text) =>
  screen.queryAllByText(text, { includeHiddenElements: true }).length;

describe('touching a meet on Home', () => {
  beforeEach(async () => {
    await launchApp(MAYA_SCORED);
    await touchButton(/Winter Classic/);
  });

  test('mounts its page without showing it', () => {
    expect(countMountedTexts('Score by event')).toBe(1);
    expect(screen.queryByText('Score by event')).toBeNull();
  });

  test('does not re-render the list on release', async () => {
    const listProps = getListProps();
    await releaseButton(/Winter Classic/);

    expect(screen.getByText('Tessa Chen')).toBeOnTheScreen();
    expect(getListProps() === listProps).toBe(true);
  });

  test('unmounts its page after a second', async () => {
    await advanceTime(1000);

    expect(countMountedTexts('Score by event')).toBe(0);
  });
});

test('touching a row of the Meets tab mounts no screen', async () => {
  await launchApp(MAYA_SCORED);
  await openTab('Meets');
  await touchButton(/^(?!Options).*Winter Classic/);

  expect(countMountedTexts('Score by event')).toBe(0);
});

test('touching a meet of one gymnast mounts no screen', async () => {
  await launchApp(buildMeetDataset({ 'Maya Alvarez': [] }));
  await touchButton(/Winter Classic/);

  expect(countMountedTexts('Meet Report')).toBe(0);
});

test('a preloaded screen makes no announcement', async () => {
  await launchApp(buildMeetDataset({ 'Maya Alvarez': [19], 'Tessa Chen': [] }));
  await openMeet();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await touchButton(/^Vault/);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  await releaseButton(/^Vault/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

describe('touching a tile of a meet', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp(MAYA_SCORED);
    await openMeet();
    TextInput.prototype.focus.mockClear();
  });

  test.each([/^Vault/, 'Meet Report'])(
    'does not re-render the list on release: %s',
    async (name) => {
      await touchButton(name);
      const listProps = getListProps();
      await releaseButton(name);

      expect(screen.queryByText('Score by event')).toBeNull();
      expect(getListProps() === listProps).toBe(true);
    },
  );

  test('focuses the first open score only on release', async () => {
    await touchButton(/^Vault/);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();

    await releaseButton(/^Vault/);
    expect(getFocusedLabel()).toBe('Tessa Chen');
  });

  test('mounts no screen while another is closing', async () => {
    await pressButton(/Tessa Chen/);
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await touchButton('Meet Report');

    expect(countMountedTexts('Email')).toBe(0);
  });

  test('does not keep the screen awake', async () => {
    await touchButton(/^Vault/);

    expect(services.calls.keepAwakeTags.size).toBe(0);
  });

  test('does not change the initial focus of another event', async () => {
    await touchButton(/^Vault/);
    await releaseButton(/^Beam/);

    expect(getFocusedLabel()).toBe('Maya Alvarez');
  });

  test('preloads a screen that follows the store once it opens', async () => {
    await pressButton('Meet Report');
    await pressButton(/Maya Alvarez/);
    typeText('Vault', '9.5');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Maya Alvarez/ })).toHaveTextContent(/9\.500/);
  });
});

describe('a screen that has just opened', () => {
  beforeEach(async () => {
    await launchApp(MAYA_SCORED);
    await openMeet();
    await touchButton('Line-ups');
    fireEvent.press(screen.getByRole('button', { name: 'Line-ups' }));
  });

  test('ignores the second tap of a double tap', async () => {
    await advanceTime(150);
    await pressButton(/^Add Tessa Chen/);
    expect(screen.getByRole('button', { name: /^Add Tessa Chen/ })).toBeOnTheScreen();
  });

  test('takes a later tap', async () => {
    await advanceTime(400);
    await pressButton(/^Add Tessa Chen/);
    expect(screen.queryByRole('button', { name: /^Add Tessa Chen/ })).toBeNull();
  });
});
