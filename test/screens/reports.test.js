import { screen } from '@testing-library/react-native';
import { buildDataset } from '../support/buildDataset';
import { launchApp, openMeet, pressButton, pressControl } from '../support/renderApp';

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

  test('nothing says "sent", which Android reports even for a cancelled email', async () => {
    await emailReport({ mailResult: 'sent' });
    expect(services.calls.emails).toHaveLength(1);
    expect(screen.queryByText(/\bsent\b/i)).not.toBeOnTheScreen();
  });

  test('a cancelled email does not fall back to the share sheet', async () => {
    services.behavior.mailResult = 'cancelled';
    await pressButton('Email');
    await pressControl('checkbox', /CSV/);
    await pressButton('Open email');
    expect(services.calls).toMatchObject({ emails: [expect.anything()], sharedFiles: [] });
  });

  test('Share opens the share sheet although there is a mail app', async () => {
    await pressButton('Share report');
    await pressControl('checkbox', /HTML/);
    await pressButton('Share');
    expect(services.calls).toMatchObject({
      emails: [],
      sharedFiles: [{ name: 'Winter-Classic-2027-01-09.csv' }],
    });
  });

  test('Print follows the sort of the screen', async () => {
    await pressButton(/^AA, sorted/);
    await pressButton('Print or save as PDF');
    await pressButton('Print');
    expect(services.calls.printedPages[0].match(/Maya|Tessa/g)).toEqual(['Tessa', 'Maya']);
  });

  test('a PDF is named after the meet', async () => {
    await pressButton('Print or save as PDF');
    await pressButton('Save as PDF');
    expect(services.calls.sharedFiles).toMatchObject([
      { name: 'Winter-Classic-2027-01-09.pdf', mimeType: 'application/pdf' },
    ]);
  });

  test.each([
    ['Print', { printResult: 'unavailable' }, 'Could not print. Try Save as PDF.'],
    ['Save as PDF', { isFileSystemFull: true }, 'Could not save file; free some space.'],
  ])('a failed %s shows its message', async (buttonName, behavior, expectedMessage) => {
    Object.assign(services.behavior, behavior);
    await pressButton('Print or save as PDF');
    await pressButton(buttonName);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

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

test('the standings are shared as text, with the top three', async () => {
  await openMeet();
  await pressButton('Team Results');
  await pressButton('Share standings');
  expect(services.calls.sharedTexts).toEqual([
    expect.stringMatching(/Team total 27\.750.*Vault: 1\. Maya Alvarez/s),
  ]);
});
