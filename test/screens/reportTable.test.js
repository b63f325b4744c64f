import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  addRows,
  BARS_ID,
  buildDataset,
  buildMeetDataset,
  MEET_ID,
  VAULT_ID,
} from '../support/buildDataset';
import { launchApp, openMeet, pressButton, pressControl } from '../support/renderApp';

const TWO_SCORES = { 'Ann Lee': [9, 9.5], 'Bea Lee': [9.9, 9] };

async function openReport(dataset) {
  await launchApp(dataset);
  await openMeet();
  await pressButton('Meet Report');
}

const listNames = () => screen.getAllByText(/^\w+ Lee$/).map((text) => text.props.children);

describe('the sort dialog', () => {
  beforeEach(async () => {
    await openReport(buildMeetDataset(TWO_SCORES));
    await pressButton(/Sort by$/);
  });

  test('keeps a direction that is picked before the column', async () => {
    await pressControl('radio', 'Ascending');
    await pressControl('radio', 'Bars');
    expect(listNames()).toEqual(['Bea Lee', 'Ann Lee']);
  });

  test('starts names at A if no direction is picked', async () => {
    await pressControl('radio', 'Name');
    expect(listNames()).toEqual(['Ann Lee', 'Bea Lee']);
  });
});

describe('a meet of women and men', () => {
  const MENS_HEADER_INDEX = 3;

  const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
  const getMensOffset = () => getList().props.getItemLayout(null, MENS_HEADER_INDEX).offset;

  let scrollToOffset;

  beforeEach(async () => {
    scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await openReport(
      buildMeetDataset(
        { ...TWO_SCORES, 'Al Lee': [14, 12], 'Bo Lee': [12, 13] },
        { gymnasts: { 'Al Lee': { gender: 'M' }, 'Bo Lee': { gender: 'M' } } },
      ),
    );
  });

  afterEach(() => scrollToOffset.mockRestore());

  test.each([
    ['one of their events', /^PH, sort/],
    ['a column that both tables have', /^Gymnast, sort/],
  ])('sorting the men’s table by %s stays on that table', async (_column, name) => {
    await pressButton(name);
    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: getMensOffset(), animated: false });
  });

  test('picking a men’s event in the dialog scrolls to their table', async () => {
    await pressButton(/Sort by$/);
    await pressControl('radio', /^Pommel/);
    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: getMensOffset(), animated: false });
  });

  const scrollTo = (y) =>
    fireEvent.scroll(screen.getByText('Al Lee'), {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: 2000 },
        layoutMeasurement: { height: 600 },
      },
    });

  test('the women’s header is not pinned over the men’s', () => {
    scrollTo(getMensOffset() - 10);
    expect(screen.getAllByText(/^Women · /)).toHaveLength(1);
  });

  test('a scrolled table gets a second header, which is not a sticky one', () => {
    scrollTo(getMensOffset() + 20);
    expect(screen.getAllByRole('button', { name: /^PH, sort/ })).toHaveLength(2);
    expect(getList().props.stickyHeaderIndices).toBeUndefined();
  });
});

test('double surnames show the part that tells them apart', async () => {
  await openReport(
    buildMeetDataset({ 'Alexandra Montgomery-Smith': [9], 'Alexandra Montgomery-Jones': [8] }),
  );
  expect(screen.getAllByText(/^(Montgomery-)?(Smith|Jones)$/)).toHaveLength(2);
});

test('no two columns share a heading', async () => {
  const events = ['Tumbling', 'Tumbletrak', 'Beam Bonus'].map((name) => ({
    name,
    gender: 'F',
    inAllAround: true,
  }));
  await openReport(buildMeetDataset(TWO_SCORES, { events }));
  const headings = screen
    .getAllByRole('button', { name: /, sort by/ })
    .map((button) => button.props.accessibilityLabel.split(',')[0]);
  expect(headings).toEqual(['Gymnast', 'VT', 'UB', 'BB', 'FX', 'TUMB', 'TUMK', 'BEBO']);
});

describe('a meet with divisions', () => {
  const meet = {
    scores: TWO_SCORES,
    entries: { 'Ann Lee': { division: 'Junior' }, 'Bea Lee': { division: 'Senior' } },
  };

  test('names the group on each row', async () => {
    await openReport(
      buildDataset({ gymnasts: { 'Ann Lee': { levelId: 'level-4' } }, meets: [meet] }),
    );
    expect(screen.getByText('Northgate · L4 Junior')).toBeOnTheScreen();
  });

  test('opens on one table per group if it is hosted', async () => {
    await openReport(buildDataset({ meets: [{ ...meet, isHosted: true }] }));
    expect(screen.getAllByText(/^Women · /).map((text) => text.props.children)).toEqual([
      'Women · Level 7 · Junior',
      'Women · Level 7 · Senior',
    ]);
  });
});

test('a row shows the marks of its routines', async () => {
  const routines = {
    'Ann Lee': { [VAULT_ID]: { isExhibition: true }, [BARS_ID]: { isScratched: true } },
  };
  await openReport(
    buildDataset({ meets: [{ scores: { 'Ann Lee': [9], 'Bea Lee': [8] }, routines }] }),
  );
  expect(screen.getByRole('button', { name: /Ann Lee/ })).toHaveTextContent(/EXSCR/);
});

test('the key lists a team’s deduction', async () => {
  const deduction = {
    meetId: MEET_ID,
    teamId: 'northgate-varsity',
    gender: 'F',
    value: 300,
    occurrence: 1,
  };
  await openReport(addRows(buildMeetDataset(TWO_SCORES), 'deductions', [deduction]));
  expect(screen.getByText(/Northgate Varsity: Deduction −0.300/)).toBeOnTheScreen();
});
