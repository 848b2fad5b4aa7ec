import { listKeysChangedSince, mergeChanges, pickChanges } from './changes';

const base = { title: 'Talk', tags: ['a'], note: '' };

test('picks only the fields whose content differs', () => {
  expect(pickChanges(base, { title: 'Tour', tags: ['a'], note: '' })).toEqual({ title: 'Tour' });
});

test('lists a field that was changed and then changed back', () => {
  expect(listKeysChangedSince([base, { ...base, title: 'Tour' }], base)).toEqual(['title']);
});

test('merges edits of different fields without a conflict', () => {
  expect(mergeChanges(base, { ...base, title: 'Mine' }, { ...base, note: 'Theirs' })).toEqual({
    values: { title: 'Mine', tags: ['a'], note: 'Theirs' },
    conflictingKeys: [],
  });
});

test('keeps the local value of a field that both changed, and names the field', () => {
  expect(mergeChanges(base, { ...base, title: 'Mine' }, { ...base, title: 'Theirs' })).toEqual({
    values: { ...base, title: 'Mine' },
    conflictingKeys: ['title'],
  });
});

test('sees no conflict in identical edits', () => {
  const edited = { ...base, title: 'Same' };
  expect(mergeChanges(base, edited, edited).conflictingKeys).toEqual([]);
});
