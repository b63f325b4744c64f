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
  savannahJuniors: {
    school: 'Savannah Gym Club',
    name: 'Juniors',
    gender: 'F',
    gymnasts: [['Wren', 'Sutter', 6]],
  },
  savannahFlyers: {
    school: 'Savannah Gym Club',
    name: 'Flyers',
    gender: 'Mixed',
    gymnasts: [
      ['Ella', 'Jansen', 8, 'F'],
      ['Amara', 'Diallo', 8, 'F'],

      ['Theo', 'Marsh', 9, 'M'],
      ['Ravi', 'Shah', 8, 'M'],
    ],
  },
};
