import type { Schemas } from '../../src/api/types';

import { getLondonDate } from './dates';
import { EDITOR_EMAIL, requireData, type Server } from './server';

const HOUR_MS = 60 * 60 * 1000;

/** Signs the test editor in, and returns their session, client and catalogue builders. */
export async function createEditor(server: Server) {
  const session = await server.signIn(EDITOR_EMAIL, 'Test Editor');
  const api = server.createApi(session);

  function createVenue(fields?: Partial<Schemas['VenueCreate']>) {
    const body: Schemas['VenueCreate'] = {
      name: 'Victoria and Albert Museum',
      category: 'museum',
      address: 'Cromwell Road',
      postcode: 'SW7 2RL',
      lat: 51.4966,
      lon: -0.1722,
      ...fields,
    };
    return requireData(api.POST('/editor/venues', { body }));
  }

  /** The default is a published exhibition that opened yesterday and runs for a month. */
  function createEvent(venueId: string, fields?: Partial<Schemas['EventCreate']>) {
    const body: Schemas['EventCreate'] = {
      venueId,
      title: 'Patterns of the Silk Road',
      kind: 'exhibition',
      status: 'published',
      startDate: getLondonDate(-1),
      endDate: getLondonDate(30),
      ...fields,
    };
    return requireData(api.POST('/editor/events', { body }));
  }

  /** The default is an item that is active now. */
  function createNewsItem(fields?: Partial<Schemas['NewsCreate']>) {
    const body: Schemas['NewsCreate'] = {
      title: 'Late openings this week',
      body: 'Several museums stay open until 22:00 on Friday.',
      activeFrom: new Date(Date.now() - HOUR_MS).toISOString(),
      activeTo: new Date(Date.now() + HOUR_MS).toISOString(),
      ...fields,
    };
    return requireData(api.POST('/editor/news', { body }));
  }

  return { session, api, createVenue, createEvent, createNewsItem };
}

export type Editor = Awaited<ReturnType<typeof createEditor>>;
