import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';
import { GymnastRow, I18nProvider, MeetRow, TotalScore } from '../../src/components';
import { selectRow, updateFields } from '../../src/redux';
import { THEMES } from '../../src/theme';
import { buildMeetDataset, MAYA_ID, MEET_ID } from '../support/buildDataset';
import { createSeededStore } from '../support/storeHelpers';

const DATASET = buildMeetDataset(
  { 'Maya Alvarez': [9], 'Ann Lee': [8] },
  { gymnasts: { 'Ann Lee': { team: 'JV' } } },
);

describe('renaming a team', () => {
  const renderedIds = new Set();

  beforeEach(async () => {
    const { store } = await createSeededStore(DATASET);
    const getRow = (tableName, id) => selectRow(store.getState(), tableName, id);
    const elementsById = {
      varsityGymnast: <GymnastRow gymnast={getRow('gymnasts', MAYA_ID)} />,
      jvGymnast: <GymnastRow gymnast={getRow('gymnasts', 'ann-lee')} />,
      meet: <MeetRow meet={getRow('meets', MEET_ID)} />,
      translatedText: <TotalScore isPartial total={9000} />,
    };
    render(
      <StoreProvider store={store}>
        <ThemeProvider theme={THEMES.podium}>
          <I18nProvider>
            {Object.entries(elementsById).map(([id, element]) => (
              <Profiler key={id} id={id} onRender={() => renderedIds.add(id)}>
                {element}
              </Profiler>
            ))}
          </I18nProvider>
        </ThemeProvider>
      </StoreProvider>,
    );
    renderedIds.clear();
    await act(async () =>
      store.dispatch(updateFields('teams', 'northgate-jv', { name: 'Juniors' })),
    );
  });

  test('shows the new name', () => {
    expect(screen.getByText(/Juniors/)).toBeOnTheScreen();
  });

  test('re-renders only what shows that team', () => {
    expect([...renderedIds]).toEqual(['jvGymnast']);
  });
});

test('the screen tests run the output of React Compiler', () => {
  expect(GymnastRow.toString()).toContain('compilerRuntime');
});
