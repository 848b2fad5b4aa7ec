import { addColumnChoice } from './settings';

test('replaces an earlier choice for the same column', () => {
  const choice = { index: 1, field: 'postcode' };
  expect(addColumnChoice(choice, [{ index: 1, field: 'name' }])).toEqual([choice]);
});

test('ignores the column that had the field before', () => {
  const choice = { index: 0, field: 'name' };
  expect(addColumnChoice(choice, [{ index: 2, field: 'name' }])).toEqual([
    { index: 2, field: '' },
    choice,
  ]);
});

test('lets several columns fill the address', () => {
  const [first, second] = [
    { index: 0, field: 'address' },
    { index: 1, field: 'address' },
  ];
  expect(addColumnChoice(second, [first])).toEqual([first, second]);
});
