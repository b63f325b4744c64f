import { screen } from '@testing-library/react-native';
import { buildDataset } from '../support/buildDataset';
import {
  launchApp,
  openMeet,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../support/renderApp';
import { loadStoredDataset } from '../support/storeHelpers';

const DATASET = buildDataset({
  meets: [
    { scores: { 'Maya Alvarez': [9.5, 9], 'Tessa Chen': [9.25] } },
    { name: 'Opener', date: '2026-10-01', scores: { 'Maya Alvarez': [8] } },
  ],
});

let services;

beforeEach(async () => {
  services = await launchApp(DATASET);
});

describe('Meet Report', () => {
  beforeEach(async () => {
    await openMeet();
    await pressButton('Meet Report');
  });

  async function emailReport(behavior) {
    Object.assign(services.behavior, behavior);
    await pressButton('Email');
    await pressButton('Open email');
  }

  test('a row opens Score Entry', async () => {
    await pressButton(/Tessa Chen/);
    expect(screen.getByLabelText('Vault')).toHaveDisplayValue('9.250');
  });

  test('an email needs at least one format', async () => {
    await pressButton('Email');
    await pressControl('checkbox', /HTML/);
    await pressControl('checkbox', /CSV/);
    expect(screen.getByRole('button', { name: 'Open email' })).toBeDisabled();
  });

  test('the subject and body are filled in', async () => {
    await emailReport();
    expect(services.calls.emails).toMatchObject([
      {
        subject: 'Results: Winter Classic · Jan 9, 2027',
        body: expect.stringContaining('2 gymnasts by All Around, highest first'),
      },
    ]);
  });

  test.each(['sent', 'cancelled'])(
    'a composer result of %s shows no message',
    async (mailResult) => {
      await emailReport({ mailResult });
      expect(screen.getByRole('button', { name: 'Email' })).toBeOnTheScreen();
      expect(screen.queryByText(/sent|cancel|could not/i)).not.toBeOnTheScreen();
    },
  );

  test.each(['unavailable', 'noAccount'])(
    'both files can be shared if mail is %s',
    async (mailResult) => {
      await emailReport({ mailResult });
      await pressButton(/Share HTML/);
      await pressButton(/Share CSV/);
      expect(services.calls.sharedFiles.map((file) => file.name)).toEqual([
        'Winter-Classic-2027-01-09.html',
        'Winter-Classic-2027-01-09.csv',
      ]);
    },
  );

  test('a failed write shows the message and opens nothing', async () => {
    await emailReport({ isFileSystemFull: true });
    expect(screen.getByText('Could not save file; free some space.')).toBeOnTheScreen();
    expect(services.calls).toMatchObject({ emails: [], sharedFiles: [] });
  });
});

describe('Team Results', () => {
  beforeEach(async () => {
    await openMeet();
    await pressButton('Team Results');
    await pressButton('Count fewer scores');
    await pressButton('Count fewer scores');
  });

  test('top N is stored with the meet', async () => {
    expect((await loadStoredDataset(services)).meets.map((meet) => meet.topN)).toEqual([1, 3]);
  });

  test('top N stops at 1', () => {
    expect(screen.getByRole('button', { name: 'Count fewer scores' })).toBeDisabled();
  });

  test('a team opens to show which scores counted', async () => {
    await pressButton(/Northgate Varsity/);
    expect(screen.getByLabelText(/Maya Alvarez · Vault 9.500, counted/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Tessa Chen · Vault 9.250, dropped')).toBeOnTheScreen();
  });

  test('the standings are shared as text', async () => {
    await pressButton('Share standings');
    expect(services.calls.sharedTexts).toEqual([
      expect.stringContaining('Northgate Varsity\nTeam total 18.500'),
    ]);
  });
});

describe('Email scores', () => {
  beforeEach(async () => {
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
    expect(screen.getByText('3 results')).toBeOnTheScreen();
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
});
