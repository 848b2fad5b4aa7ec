import { buildEvent } from '../../test/factories';
import { createTestQueryClient } from '../../test/renderScreen';

import { findCachedRecord } from './cachedRecords';
import { EDITOR_KEY } from './queryClient';
import type { Event } from './types';

const event = buildEvent();

function findEventIn(...responses: [queryKey: readonly string[], data: object][]) {
  const queryClient = createTestQueryClient();
  responses.forEach(([queryKey, data], index) =>
    queryClient.setQueryData(queryKey, data, { updatedAt: index + 1 }),
  );
  return findCachedRecord<Event>(queryClient, event.id, 'venue')?.record;
}

it('finds a record inside a paged response', () => {
  expect(findEventIn([['list'], { pages: [{ items: [buildEvent(), event] }] }])).toEqual(event);
});

it('prefers the newest copy', () => {
  const renamedEvent = { ...event, title: 'Silk Roads' };
  expect(findEventIn([['old'], [event]], [['new'], [renamedEvent]])).toEqual(renamedEvent);
});

it('skips a smaller form of the record', () => {
  expect(findEventIn([['list'], [{ id: event.id, startDate: event.startDate }]])).toBeUndefined();
});

it('never returns an editor’s copy, which may be a draft', () => {
  expect(findEventIn([EDITOR_KEY, [event]])).toBeUndefined();
});
