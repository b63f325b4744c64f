import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillGymnastForm,
  getFocusedLabel,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectMenuItem,
  typeText,
} from '../support/renderApp';
import { addMoveUpTarget, buildWeeklyDataset, splitAllAround } from '../support/seasonDatasets';
import { loadStoredDataset, loadStoredValues } from '../support/storeHelpers';

describe('the first gymnast', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    await pressButton('Add a gymnast');
    typeText('First name', 'Emma');
    typeText('Last name', 'Reyes');
    typeText('School, club or gym', 'Summit');
    await pressButton(/^Level/);
    await pressControl('radio', 'Level 4');
  });

  test('is saved with a school and a team on the fourth tap', async () => {
    await pressButton('Save');
    const { schools, teams, gymnasts } = await loadStoredDataset(services);
    expect({ schools, teams, gymnasts }).toMatchObject({
      schools: [{ name: 'Summit' }],
      teams: [{ name: 'Girls', gender: 'F', schoolId: schools[0].id }],
      gymnasts: [{ firstName: 'Emma', levelId: 'level-4', teamId: teams[0].id }],
    });
  });

  test('has a stored score on the seventh tap', async () => {
    await pressButton('Save');
    await pressButton('Create a meet');
    typeText('Name', 'Fall Fling');
    await pressButton('Save');
    expect(getFocusedLabel()).toBe('Vault');
    typeText('Vault', '9.15');
    await pressButton('Save');
    expect(await loadStoredValues(services)).toEqual([9150]);
  });

  test('has a return key that leads from her name to the school', () => {
    fireEvent(screen.getByLabelText('Last name'), 'submitEditing');
    expect(getFocusedLabel()).toBe('School, club or gym');
  });

  test('is refused whole if the school’s name is too long', async () => {
    typeText('School, club or gym', 'x'.repeat(81));
    await pressButton('Save');
    expect(screen.getByText('Use at most 80 characters')).toBeOnTheScreen();
    expect(await loadStoredDataset(services)).toMatchObject({
      schools: [],
      teams: [],
      gymnasts: [],
    });
  });

  describe('followed by a boy', () => {
    beforeEach(async () => {
      await pressButton('Save & add another');
      typeText('First name', 'Liam');
      typeText('Last name', 'Reyes');
      await pressControl('radio', 'Men');
    });

    test('he gets a team of his own in her school', async () => {
      await pressButton('Save');
      const { schools, teams } = await loadStoredDataset(services);
      expect(schools).toHaveLength(1);
      expect(teams.map(({ name, gender }) => `${name} ${gender}`).sort()).toEqual([
        'Boys M',
        'Girls F',
      ]);
    });

    test('he cannot take her name in her team', async () => {
      typeText('First name', 'Emma');
      typeText('Team (optional)', 'girls');
      await pressButton('Save');
      expect((await loadStoredDataset(services)).gymnasts).toHaveLength(1);
    });

    test('switching back to Women selects her team again', async () => {
      await pressControl('radio', 'Women');
      expect(screen.getByRole('button', { name: /^Team/ })).toHaveTextContent(/Summit Girls/);
    });
  });

  test('shares her new team with the next one added', async () => {
    typeText('Team (optional)', 'Stars');
    await pressButton('Save & add another');
    typeText('First name', 'Lucy');
    typeText('Last name', 'Reyes');
    await pressButton('Save');
    const { teams, gymnasts } = await loadStoredDataset(services);
    expect(teams).toMatchObject([{ name: 'Stars' }]);
    expect(gymnasts.map(({ teamId }) => teamId)).toEqual([teams[0].id, teams[0].id]);
  });
});

describe('with the results of one gymnast', () => {
  const dataset = addMoveUpTarget(
    buildWeeklyDataset([
      { points: [8, null, 8.5, 9] },
      splitAllAround(35),
      { ...splitAllAround(36), officialRank: { position: 2, isTied: true } },
    ]),
  );
  let services;

  beforeEach(async () => {
    services = await launchApp(dataset);
  });

  test('Home shows her latest result and her target', () => {
    expect(screen.getByRole('link', { name: /Maya Alvarez/ })).toHaveTextContent(
      /Meet 3 · Level 736\.000New best2TVault9\.000/,
    );
    expect(screen.getByRole('button', { name: /^Move up/ })).toHaveTextContent(/Jun 20Reached/);
  });

  test('she stays on Home after a sister is added', async () => {
    await pressButton('New Gymnast');
    await fillGymnastForm('Lucy', 'Alvarez');
    await pressButton('Save');
    expect(screen.getByRole('link', { name: /Maya Alvarez/ })).toBeOnTheScreen();
  });

  test.each([
    ['Lucy', 'Stop following'],
    ['Zoe', 'Follow on Home'],
  ])('after Lucy and then Zoe are added, %s’s menu offers %s', async (firstName, expectedItem) => {
    await pressButton('New Gymnast');
    await fillGymnastForm('Lucy', 'Alvarez');
    await pressButton('Save & add another');
    await fillGymnastForm('Zoe', 'Alvarez');
    await pressButton('Save');
    await openTab('Roster');
    await pressButton(`Options for ${firstName} Alvarez`);
    expect(screen.getByRole('menuitem', { name: expectedItem })).toBeOnTheScreen();
  });

  describe('her page', () => {
    beforeEach(() => pressControl('link', /Maya Alvarez/));

    test('counts her medals', () => {
      expect(screen.getByText('1 silver')).toBeOnTheScreen();
    });

    test('keeps the column of a missing event', () => {
      expect(screen.getByRole('button', { name: /Meet 1/ })).toHaveTextContent(
        /Vault8\.000Bars–Beam8\.500Floor9\.000/,
      );
    });

    test('shares her latest result as a picture of 1080 by 1350', async () => {
      await selectMenuItem('Maya Alvarez', 'Share latest result as picture');
      expect(screen.getByText('Tied for 2nd')).toBeOnTheScreen();
      await pressButton('Share');
      expect(services.calls.sharedFiles).toMatchObject([
        {
          name: 'Maya-Alvarez-Meet-3-2026-06-20.png',
          mimeType: 'image/png',
          width: 1080,
          height: 1350,
        },
      ]);
    });

    test('says so if the picture cannot be written', async () => {
      services.behavior.captureResult = 'failed';
      await selectMenuItem('Maya Alvarez', 'Share latest result as picture');
      await pressButton('Share');
      expect(screen.getByText('Could not save file; free some space.')).toBeOnTheScreen();
    });

    test('offers Delete', async () => {
      await selectMenuItem('Maya Alvarez', 'Delete');
      await pressButton('Delete');
      expect(screen.getByText('Add a school, team and gymnast to begin.')).toBeOnTheScreen();
    });

    test('offers leaving the team in place of deleting, which keeps her scores', async () => {
      await selectMenuItem('Maya Alvarez', 'Delete');
      await pressButton('Mark as left the team');
      expect(screen.getByText(/· Left the team/)).toBeOnTheScreen();
      expect(await loadStoredValues(services)).toHaveLength(11);
    });

    test('puts her back on the team', async () => {
      await selectMenuItem('Maya Alvarez', 'Mark as left the team');
      await selectMenuItem('Maya Alvarez', 'Put back on the team');
      expect((await loadStoredDataset(services)).gymnasts[0].hasLeft).toBeUndefined();
    });
  });
});
