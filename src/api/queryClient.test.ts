import {
  createQueryClient,
  EDITOR_KEY,
  getMemberKey,
  removeOtherAccountsQueries,
} from './queryClient';

test('a change of account keeps only public data and the new member’s', () => {
  const queryClient = createQueryClient();
  for (const queryKey of [
    ['pins'],
    getMemberKey('previous'),
    getMemberKey('current'),
    EDITOR_KEY,
  ]) {
    queryClient.setQueryData(queryKey, []);
  }

  removeOtherAccountsQueries(queryClient, 'current');

  const queryKeys = queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey);
  expect(queryKeys).toEqual([['pins'], getMemberKey('current')]);
});
