import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { OTHER_PIN, SAMPLE_PIN } from '../../dev/sample/samplePins';
import { setPassword } from '../../src/redux';
import { buildMeetDataset } from '../support/buildDataset';
import { createFakeServices } from '../support/fakeServices';
import {
  advanceTime,
  enablePassword,
  isSwitchOn,
  launchApp,
  openMeet,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  setAppState,
  submitPassword,
  toggleSwitch,
  typeText,
} from '../support/renderApp';
import { createSeededStore } from '../support/storeHelpers';

const MINUTE_MS = 60000;

const listAncestors = ({ parent }) => (parent ? [parent, ...listAncestors(parent)] : []);
const queryLock = () => screen.queryByText('Enter your password');

test.each(['ignoringWrites', 'locked'])(
  'a password is not switched on if the secure store is %s',
  async (secureStoreStatus) => {
    const services = await launchApp();
    services.behavior.secureStoreStatus = secureStoreStatus;
    await enablePassword(SAMPLE_PIN);
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(isSwitchOn('Password')).toBe(false);
  },
);

test('a password needs four characters', async () => {
  await launchApp();
  await enablePassword(SAMPLE_PIN.slice(1));
  expect(screen.getByText('Use at least 4 characters')).toBeOnTheScreen();
});

describe('with a password', () => {
  let services;

  beforeEach(async () => {
    const device = await createSeededStore(buildMeetDataset({ 'Maya Alvarez': [] }));
    await device.store.dispatch(setPassword(SAMPLE_PIN));
    services = await renderApp(device.services);
  });

  async function submitWrongPasswords(count) {
    for (let attempt = 0; attempt < count; attempt += 1) await submitPassword(OTHER_PIN);
  }

  async function leaveApp(durationMs) {
    await setAppState('background');
    jest.setSystemTime(Date.now() + durationMs);
    await setAppState('active');
  }

  test('no data is rendered before the first unlock', () => {
    expect(
      screen.queryByText('Winter Classic', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('the count of wrong tries survives a relaunch', async () => {
    await submitWrongPasswords(4);
    await relaunchApp(services);
    await submitWrongPasswords(1);
    expect(screen.getByText(/Too many wrong tries/)).toBeOnTheScreen();
  });

  test('a relaunch does not end the wait', async () => {
    await submitWrongPasswords(5);
    await advanceTime(10000);
    await relaunchApp(services);
    expect(screen.getByText(/Try again in (19|20) s/)).toBeOnTheScreen();
  });

  test('setting the clock back does not extend the wait', async () => {
    await submitWrongPasswords(5);
    jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
    await advanceTime(30000);
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  });

  test('wrong tries in Settings count towards the same wait', async () => {
    await submitPassword(SAMPLE_PIN);
    await openTab('Settings');
    await toggleSwitch('Password');
    typeText('Current password', OTHER_PIN);
    for (let attempt = 0; attempt < 5; attempt += 1) await pressButton('Turn off');
    await relaunchApp(services);
    expect(screen.getByText(/Too many wrong tries/)).toBeOnTheScreen();
  });

  test('a secure-store error leaves the app locked, and Retry recovers', async () => {
    services.behavior.secureStoreStatus = 'locked';
    await relaunchApp(services);
    expect(screen.getByText(/could not be checked/)).toBeOnTheScreen();
    services.behavior.secureStoreStatus = 'working';
    await pressButton('Retry');
    expect(screen.getByLabelText('PIN or password')).toBeOnTheScreen();
  });

  test('a missing entry turns the password off and logs a warning', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    services.secureStore.values.clear();
    await relaunchApp(services);
    expect(screen.getByText('Recent meets')).toBeOnTheScreen();
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('passwordEnabled'));
  });

  test('a keychain entry left by an uninstall locks nothing', async () => {
    await relaunchApp({ ...createFakeServices(), secureStore: services.secureStore });
    expect(screen.getByText('Ready for the first meet?')).toBeOnTheScreen();
  });

  test('a changed password replaces the old one', async () => {
    await submitPassword(SAMPLE_PIN);
    await openTab('Settings');
    await pressButton('Change password');
    typeText('Current password', SAMPLE_PIN);
    typeText('New PIN or password', OTHER_PIN);
    typeText('Type it again', OTHER_PIN);
    await pressButton('Change');
    await relaunchApp(services);
    await submitPassword(SAMPLE_PIN);
    expect(queryLock()).toBeOnTheScreen();
    await submitPassword(OTHER_PIN);
    expect(queryLock()).not.toBeOnTheScreen();
  });

  test('four minutes in the background do not lock the app', async () => {
    await submitPassword(SAMPLE_PIN);
    await leaveApp(4 * MINUTE_MS);
    expect(screen.getByText('Recent meets')).toBeOnTheScreen();
  });

  describe('after five minutes in the background, with a dialog open over unsaved scores', () => {
    beforeEach(async () => {
      await submitPassword(SAMPLE_PIN);
      await openMeet();
      await pressButton(/Maya Alvarez/);
      typeText('Vault', '9.5');
      await pressButton('Back');
      await leaveApp(5 * MINUTE_MS);
    });

    test('the lock hides the screen and the dialog from a screen reader', () => {
      expect(queryLock()).toBeOnTheScreen();
      expect(screen.queryByText(/Maya/)).not.toBeOnTheScreen();
    });

    test('the hidden screen keeps its native views', () => {
      const input = screen.getByLabelText('Vault', { includeHiddenElements: true });
      const displayValues = listAncestors(input).map(
        ({ props }) => StyleSheet.flatten(props.style)?.display,
      );
      expect(displayValues).not.toContain('none');
    });

    test('unlocking returns to the unsaved scores', async () => {
      await submitPassword(SAMPLE_PIN);
      await pressButton('Keep editing');
      expect(screen.getByLabelText('Vault')).toHaveDisplayValue('9.5');
    });
  });
});
