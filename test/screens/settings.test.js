import { screen } from '@testing-library/react-native';
import { THEMES } from '../../src/theme';
import { buildMeetDataset } from '../support/buildDataset';
import {
  launchApp,
  openMeet,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  selectMenuItem,
  setAppState,
  toggleSwitch,
  typeText,
} from '../support/renderApp';

const MINUTE_MS = 60000;
const DATASET = buildMeetDataset(
  { 'Maya Alvarez': [9, null, null, null, 8] },
  { events: [{ name: 'Tumbling', gender: 'F', inAllAround: false }] },
);

let services;

beforeEach(async () => {
  services = await launchApp(DATASET);
  await openTab('Settings');
});

describe('themes', () => {
  test('a picked theme applies at once', async () => {
    await pressControl('radio', 'Midnight');
    expect(screen.getByText('Language')).toHaveStyle({ color: THEMES.midnight.colors.onSurface });
  });

  test.each([
    [59, true],
    [61, false],
  ])(
    'after a relaunch %i minutes later, a 60-minute random theme is unchanged: %s',
    async (minutes, isUnchanged) => {
      await toggleSwitch('Random theme');
      jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
      await relaunchApp(services);
      await openTab('Settings');
      expect(screen.getByRole('radio', { name: 'Podium', checked: isUnchanged })).toBeOnTheScreen();
    },
  );

  test('a random change on returning to the foreground keeps half-typed text', async () => {
    await toggleSwitch('Random theme');
    await openTab('Home');
    await pressButton('New Meet');
    typeText('Name', 'Spri');
    jest.setSystemTime(Date.now() + 61 * MINUTE_MS);
    await setAppState('active');
    expect(screen.getByText('Invitational')).not.toHaveStyle({
      color: THEMES.podium.colors.onSurface,
    });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spri');
  });

  test.each(['14', '1441', '20.5'])('an interval of %s minutes is refused', async (text) => {
    await toggleSwitch('Random theme');
    await pressButton(/Time between changes/);
    typeText('Minutes', text);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 15 to 1440');
  });
});

test('Spanish applies to dates, built-in names and shared text', async () => {
  await pressButton(/Language/);
  await pressControl('radio', 'Español');
  await openTab('Inicio');
  await openMeet();
  await pressButton(/Maya Alvarez/);
  await pressButton('Compartir notas');
  expect(services.calls.sharedTexts).toEqual([expect.stringContaining('9 ene 2027\nSalto 9.000')]);
});

describe('Help & Feedback', () => {
  test('opens the help site', async () => {
    await pressButton(/Help & Feedback/);
    expect(services.calls.openedUrls).toEqual([services.appInfo.helpUrl]);
  });

  test('shows "No connection" when offline', async () => {
    services.behavior.isOnline = false;
    await pressButton(/Help & Feedback/);
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(services.calls.openedUrls).toEqual([]);
  });
});

describe('custom events', () => {
  beforeEach(() => pressButton('Events'));

  async function listScoreFields() {
    await pressButton('Back');
    await openTab('Home');
    await openMeet();
    await pressButton(/Maya Alvarez/);
    return screen.getAllByDisplayValue(/.*/).map((input) => input.props['aria-label']);
  }

  test('a new event appears in Score Entry', async () => {
    await pressButton('Add event');
    typeText('Name', 'Trampoline');
    await pressButton('Save');
    expect(await listScoreFields()).toContain('Trampoline');
  });

  test('a hidden event stays in a meet that already expects it', async () => {
    await selectMenuItem('Balance Beam', 'Hide');
    expect(await listScoreFields()).toContain('Balance Beam');
  });

  test('reordering changes the order of Score Entry', async () => {
    await pressButton('Move Uneven Bars up');
    expect((await listScoreFields()).slice(0, 2)).toEqual(['Uneven Bars', 'Vault']);
  });

  test('a built-in event can only be hidden', async () => {
    await pressButton('Options for Rings');
    expect(screen.getByRole('menuitem')).toHaveTextContent(/Hide$/);
  });

  test('an event in use cannot be deleted', async () => {
    await selectMenuItem('Tumbling', 'Delete');
    expect(screen.getByRole('heading', { name: 'In use by 1 record' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });

  test('counting a scored event in the All Around asks first', async () => {
    await selectMenuItem('Tumbling', 'Edit');
    await toggleSwitch('Counts in All Around');
    await pressButton('Save');
    expect(screen.getByText('Change past totals?')).toBeOnTheScreen();
  });
});
