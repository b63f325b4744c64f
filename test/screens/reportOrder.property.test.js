import { screen } from '@testing-library/react-native';
import { array, assert, asyncProperty, boolean, constantFrom, record } from 'fast-check';
import { ALL_AROUND, buildMeetReport, buildReportEmail, NAME_COLUMN } from '../../src/domain';
import { BARS_ID, buildMeetDataset } from '../support/buildDataset';
import { buildDisplay, buildSheet } from '../support/domainHelpers';
import {
  launchApp,
  mountMoreRows,
  openMeet,
  pressButton,
  pressControl,
} from '../support/renderApp';

const NAME_PATTERN = /Name\d/g;
const COLUMN_IDS_BY_LABEL = {
  'All Around': ALL_AROUND,
  Name: NAME_COLUMN,
  Bars: BARS_ID,
  Beam: 'event-f-balance-beam',
};

// Few distinct values, so that ties and blanks are common.
const gymnastArbitrary = record({
  lastName: constantFrom('Adams', 'Émond', 'young'),
  gender: constantFrom('F', 'F', 'M'),
  points: array(constantFrom(null, 0, 9, 9.5), { minLength: 2, maxLength: 2 }),
});

function buildRandomMeet(gymnasts) {
  const entries = [{ ...gymnasts[0], gender: 'F' }, ...gymnasts].map((gymnast, index) => [
    `Name${index} ${gymnast.lastName}`,
    gymnast,
  ]);
  const scores = Object.fromEntries(entries.map(([name, { points }]) => [name, [8, ...points]]));
  return buildMeetDataset(scores, { gymnasts: Object.fromEntries(entries) });
}

async function checkOrder(gymnasts, columnLabel, isDescending) {
  const dataset = buildRandomMeet(gymnasts);
  const services = await launchApp(dataset);
  await openMeet();
  await pressButton('Meet Report');
  await pressButton(/Sort by$/);
  await pressControl('radio', columnLabel);
  await pressButton(/Sort by$/);
  await pressControl('radio', isDescending ? 'Descending' : 'Ascending');
  await pressButton('Close');
  await mountMoreRows();
  const screenOrder = screen
    .getAllByText(/^Name\d/)
    .flatMap((text) => text.props.children.match(NAME_PATTERN));
  await pressButton('Email');
  await pressButton('Open email');
  screen.unmount();

  const report = buildMeetReport(buildSheet(dataset), buildDisplay(dataset).tables, {
    sort: { columnId: COLUMN_IDS_BY_LABEL[columnLabel], isDescending },
  });
  const { body } = buildReportEmail([report], ['txt'], buildDisplay(dataset));
  const [html, csv] = services.calls.emails[0].attachments;
  expect(screenOrder).toHaveLength(dataset.gymnasts.length);
  expect([html.text, csv.text, body].map((text) => text.match(NAME_PATTERN))).toEqual([
    screenOrder,
    screenOrder,
    screenOrder,
  ]);
}

test('the screen, HTML, CSV and text agree on order for any sort', async () => {
  const gymnastsArbitrary = array(gymnastArbitrary, { minLength: 4, maxLength: 4 });
  await assert(
    asyncProperty(
      gymnastsArbitrary,
      constantFrom(...Object.keys(COLUMN_IDS_BY_LABEL)),
      boolean(),
      checkOrder,
    ),
    { seed: 2027, numRuns: 10 },
  );
});
