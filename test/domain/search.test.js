import { filterByQuery, splitByMatches } from '../../src/domain';

const NAMES = ['Zoë Dubois', 'Josie O’Neill', 'Bjørn Strauß', 'Anna Okafor'];

test.each([
  ['zoe', ['Zoë Dubois']],
  ['DUBOIS, zoë', ['Zoë Dubois']],
  ["o'neill", ['Josie O’Neill']],
  ['oneill', ['Josie O’Neill']],
  ['bjorn strauss', ['Bjørn Strauß']],
  ['anna dubois', []],
  ['.*', []],
])('the query %j finds %j', (query, expectedNames) => {
  expect(filterByQuery(NAMES, query, (name) => name)).toEqual(expectedNames);
});

test('marks the match in the original accented text', () => {
  expect(splitByMatches('Strauß Zoë', 'zoe')).toEqual([
    { text: 'Strauß ', isMatch: false },
    { text: 'Zoë', isMatch: true },
  ]);
});

test('"obrien" marks all of O’Brien', () => {
  expect(splitByMatches('Ava O’Brien', 'obrien')).toEqual([
    { text: 'Ava ', isMatch: false },
    { text: 'O’Brien', isMatch: true },
  ]);
});
