import { SAMPLE_TEAMS } from './sampleTeams';

const DUAL_TEAMS = ['northgateVarsity', 'ridgeviewVarsity'];

// Oldest first. The last meet is today's dual, which has line-ups and is only partly scored.
export const SAMPLE_MEETS = [
  {
    name: 'Season Opener',
    daysAgo: 90,
    type: 'invitational',
    location: 'Northgate Fieldhouse',
    teams: [...DUAL_TEAMS, 'northgateJv'],
  },
  {
    name: 'River Cup',
    daysAgo: 76,
    type: 'invitational',
    location: 'Ridgeview Arena',
    teams: Object.keys(SAMPLE_TEAMS),
  },
  {
    name: 'Annual Harvest Invite',
    daysAgo: 55,
    type: 'invitational',
    location: 'Northgate Fieldhouse',
    isHosted: true,
    teams: [...DUAL_TEAMS, 'ridgeviewMen'],
  },
  {
    name: 'Ironwood Boys’ Open',
    daysAgo: 41,
    type: 'regional',
    location: 'Ironwood College',
    teams: ['ridgeviewMen'],
  },
  {
    name: 'Lakeside Sectional',
    daysAgo: 27,
    type: 'sectional',
    location: 'Lakeside Sports Hall',
    teams: Object.keys(SAMPLE_TEAMS),
  },
  {
    name: 'Winter Classic',
    daysAgo: 0,
    type: 'invitational',
    location: 'Northgate Fieldhouse',
    teams: DUAL_TEAMS,
  },
];

// The meets that a parent recorded for one gymnast, with the announced ranks of each event and of
// the All Around.
export const FOLLOWED_GYMNAST = {
  lastName: 'Sutter',
  meets: [
    {
      name: 'Frost Invite',
      daysAgo: 345,
      level: 5,
      points: [9.1, 8.9, 9.05, 9.2],
      ranks: '5 8 4T 6 5',
    },
    {
      name: 'Spring State',
      daysAgo: 290,
      level: 5,
      points: [9.35, 9.2, 9.3, 9.45],
      ranks: '3 6 2 1T 2',
    },
    {
      name: 'Judges Cup',
      daysAgo: 111,
      level: 6,
      points: [8.7, 8.3, 8.55, 8.8],
      ranks: '9 12 10T 7 11',
    },
    {
      name: 'Holiday Classic',
      daysAgo: 20,
      level: 6,
      points: [9.3, 9.075, 9.525, 9.4],
      ranks: '4 7T 1 3 2',
    },
  ],
  targets: [
    { name: 'Move up', value: 36000, requiredCount: 2 },
    { name: 'State team', value: 37500, requiredCount: 1 },
  ],
};
