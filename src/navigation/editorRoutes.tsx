import type { ImportReport, ImportSubject } from '../api/imports';
import type { Event, EventStatus, Schemas, VenueSummary } from '../api/types';
import { EventFormScreen } from '../screens/editor/events/EventFormScreen';
import { EventListScreen } from '../screens/editor/events/EventListScreen';
import { EventPreviewScreen } from '../screens/editor/events/EventPreviewScreen';
import { FeedbackInboxScreen } from '../screens/editor/feedback/FeedbackInboxScreen';
import { EditorHomeScreen } from '../screens/editor/home/EditorHomeScreen';
import { ImportProblemsScreen } from '../screens/editor/import/ImportProblemsScreen';
import { ImportScreen } from '../screens/editor/import/ImportScreen';
import { ImportUploadScreen } from '../screens/editor/import/ImportUploadScreen';
import { NewsFormScreen } from '../screens/editor/news/NewsFormScreen';
import { NewsListScreen } from '../screens/editor/news/NewsListScreen';
import { EditorSession } from '../screens/editor/shared/EditorSession';
import { VenueFormScreen } from '../screens/editor/venues/VenueFormScreen';
import { VenueListScreen } from '../screens/editor/venues/VenueListScreen';

import { Stack } from './navigators';

/** A form route without an id creates a record, and its other parameters are initial values. */
export type EditorParamList = {
  EditorHome: undefined;
  EditorVenues: { state?: Schemas['VenueState'] } | undefined;
  EditorVenue: { venueId?: string; name?: string } | undefined;
  EditorEvents: { status?: EventStatus; venue?: VenueSummary } | undefined;
  EditorEvent: { eventId?: string; venue?: VenueSummary; original?: Event } | undefined;
  EditorEventPreview: { event: Event };
  EditorNews: undefined;
  EditorNewsItem: { newsItemId?: string } | undefined;
  EditorFeedback: undefined;
  Import: undefined;
  ImportUpload: { uploadId: string; subject: ImportSubject; fileName: string };
  ImportProblems: Pick<ImportReport, 'problems' | 'problemCount'>;
};

export const editorRoutes = (
  <Stack.Group screenLayout={({ children }) => <EditorSession>{children}</EditorSession>}>
    <Stack.Screen name="EditorHome" component={EditorHomeScreen} />
    <Stack.Screen name="EditorVenues" component={VenueListScreen} />
    <Stack.Screen name="EditorVenue" component={VenueFormScreen} />
    <Stack.Screen name="EditorEvents" component={EventListScreen} />
    <Stack.Screen name="EditorEvent" component={EventFormScreen} />
    <Stack.Screen name="EditorEventPreview" component={EventPreviewScreen} />
    <Stack.Screen name="EditorNews" component={NewsListScreen} />
    <Stack.Screen name="EditorNewsItem" component={NewsFormScreen} />
    <Stack.Screen name="EditorFeedback" component={FeedbackInboxScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ImportUpload" component={ImportUploadScreen} />
    <Stack.Screen name="ImportProblems" component={ImportProblemsScreen} />
  </Stack.Group>
);
