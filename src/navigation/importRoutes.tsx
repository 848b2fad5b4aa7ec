import type { ImportReport, ImportSubject } from '../api/imports';
import { ImportProblemsScreen } from '../screens/editor/import/ImportProblemsScreen';
import { ImportScreen } from '../screens/editor/import/ImportScreen';
import { ImportUploadScreen } from '../screens/editor/import/ImportUploadScreen';
import { EditorSession } from '../screens/editor/shared/EditorSession';

import { Stack } from './navigators';

export type ImportParamList = {
  Import: undefined;
  ImportUpload: { uploadId: string; subject: ImportSubject; fileName: string };
  ImportProblems: Pick<ImportReport, 'problems' | 'problemCount'>;
};

export const importRoutes = (
  <Stack.Group screenLayout={({ children }) => <EditorSession>{children}</EditorSession>}>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ImportUpload" component={ImportUploadScreen} />
    <Stack.Screen name="ImportProblems" component={ImportProblemsScreen} />
  </Stack.Group>
);
