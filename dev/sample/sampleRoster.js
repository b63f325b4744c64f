// Each gymnast is [first name, last name, level, gender (if the team is Mixed)].
export const SAMPLE_TEAMS = {
  northgateVarsity: {
    school: 'Northgate High',
    name: 'Varsity',
    gender: 'F',
    gymnasts: [
      ['Maya', 'Alvarez', 7],
      ['Tessa', 'Chen', 7],
      ['Zoë', 'Dubois', 7],
      ['Anna', 'Okafor', 7],
      ['Lena', 'Park', 7],
      ['Ruby', 'Walsh', 7],
    ],
  },
  northgateJv: {
    school: 'Northgate High',
    name: 'JV',
    gender: 'F',
    gymnasts: [
      ['Hannah', 'Becker', 5],
      ['Priya', 'Nair', 5],
      ['Camila', 'Núñez', 5],
      ['Josie', 'O’Neill', 4],
    ],
  },
  ridgeviewVarsity: {
    school: 'Ridgeview Academy',
    name: 'Varsity',
    gender: 'F',
    gymnasts: [
      ['Nora', 'Brandt', 7],
      ['Imani', 'Cole', 7],
      ['Sofia', 'Rossi', 7],
      ['Keiko', 'Tanaka', 7],
      ['Alexa', 'Moreno', 7],
      ['Grace', 'Yoon', 7],
    ],
  },
  ridgeviewMen: {
    school: 'Ridgeview Academy',
    name: 'Boys',
    gender: 'M',
    gymnasts: [
      ['Marcus', 'Bell', 9],
      ['Diego', 'Fuentes', 9],
      ['Owen', 'Hartley', 9],
      ['Danny', 'Kim', 9],
    ],
  },
  savannahFlyers: {
    school: 'Savannah Gym Club',
    name: 'Flyers',
    gender: 'Mixed',
    gymnasts: [
      ['Ella', 'Jansen', 8, 'F'],
      ['Amara', 'Diallo', 8, 'F'],
      ['Wren', 'Sutter', 6, 'F'],
      ['Theo', 'Marsh', 9, 'M'],
      ['Ravi', 'Shah', 8, 'M'],
    ],
  },
};

const DUAL_TEAMS = ['northgateVarsity', 'ridgeviewVarsity'];

// Oldest first. The last meet is today's, and is only partly scored.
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
    teams: [...DUAL_TEAMS, 'ridgeviewMen'],
  },
  {
    name: 'Annual Harvest Invite',
    daysAgo: 55,
    type: 'invitational',
    location: 'Savannah Civic Center',
    teams: Object.keys(SAMPLE_TEAMS),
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
