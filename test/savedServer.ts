import type { Event, ReminderChoice, SavedEvent, User } from '../src/api/types';

import { TEST_TOKEN } from './environment';
import { buildSavedEvent } from './factories';
import { createProblem, type RecordedRequest, type Routes } from './fakeServer';

type SavedEventsById = Map<string, SavedEvent>;

/** Implements `/saved` in memory, for the events in `catalog`. `user` holds `TEST_TOKEN`. */
export function createSavedServer(catalog: Event[], user?: User) {
  const usersByToken = new Map<string, User>(user && [[TEST_TOKEN, user]]);
  const savesByUserId = new Map<string, SavedEventsById>();

  function getSaves(userId: string): SavedEventsById {
    const saves = savesByUserId.get(userId) ?? new Map();
    savesByUserId.set(userId, saves);
    return saves;
  }

  function requireMember(handle: (member: User, request: RecordedRequest) => object | null) {
    return (request: RecordedRequest) => {
      const token = request.headers.get('Authorization')?.replace('Bearer ', '');
      const member = usersByToken.get(token ?? '');
      return member ? handle(member, request) : createProblem(401, 'unauthenticated');
    };
  }

  const routes = {
    'GET /me': requireMember((member) => member),
    'GET /saved': requireMember(({ id }) => ({ items: [...getSaves(id).values()] })),
    'PUT /saved/{eventId}': requireMember((member, { params, body }) => {
      const event = catalog.find(({ id }) => id === params.eventId);
      if (!event) return createProblem(404, 'not_found');
      const saves = getSaves(member.id);
      const { reminder = saves.get(event.id)?.reminder ?? member.defaultReminder } = body as {
        reminder?: ReminderChoice;
      };
      const savedEvent = buildSavedEvent({ event, reminder });
      saves.set(event.id, savedEvent);
      return savedEvent;
    }),
    'DELETE /saved/{eventId}': requireMember(({ id }, { params }) => {
      getSaves(id).delete(params.eventId ?? '');
      return null;
    }),
  } satisfies Routes;

  return {
    routes,
    usersByToken,
    addSave(userId: string, savedEvent: SavedEvent) {
      getSaves(userId).set(savedEvent.event.id, savedEvent);
    },
    /** Returns a member's reminder choices by event title. */
    getChoices: (userId: string) => getChoicesByTitle([...getSaves(userId).values()]),
  };
}

export function getChoicesByTitle(items: Pick<SavedEvent, 'event' | 'reminder'>[]) {
  return Object.fromEntries(items.map(({ event, reminder }) => [event.title, reminder]));
}
