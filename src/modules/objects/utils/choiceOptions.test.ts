import { filterChoiceOptions } from './choiceOptions';

const options = [
  { value: 'maple', label: 'Acero di città' },
  { value: 'lime', label: 'Tiglio selvatico' },
];

test.each([
  ['CITTA', ['maple']],
  ['selv tig', ['lime']],
  ['', ['maple', 'lime']],
  ['quercia', []],
])('the query "%s" keeps %j', (query, expected) => {
  expect(filterChoiceOptions(options, query).map(({ value }) => value)).toEqual(expected);
});
