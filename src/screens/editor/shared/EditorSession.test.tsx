import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { EnvironmentOptions } from '../../../../test/environment';
import { buildNewsItem, buildUser } from '../../../../test/factories';
import { createProblem } from '../../../../test/fakeServer';
import { renderScreen } from '../../../../test/renderScreen';
import { useSessionStore } from '../../../stores/session';
import { NewsFormScreen } from '../news/NewsFormScreen';
import { NewsListScreen } from '../news/NewsListScreen';

import { EditorSession } from './EditorSession';

const UNAUTHENTICATED = createProblem(401, 'unauthenticated');
const editor = buildUser({ isEditor: true });
const item = buildNewsItem();

function renderInSession<Props extends object>(
  Subject: ComponentType<Props>,
  options: EnvironmentOptions & { params?: object },
) {
  const Wrapper = (props: Props) => (
    <EditorSession>
      <Subject {...props} />
    </EditorSession>
  );
  return renderScreen(Wrapper, { user: editor, ...options });
}

async function saveWithExpiredSession() {
  const view = await renderInSession(NewsFormScreen, {
    params: { newsItemId: item.id },
    routes: { 'GET /editor/news/{id}': item, 'PATCH /editor/news/{id}': UNAUTHENTICATED },
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Typed');
  await view.user.press(screen.getByRole('button', { name: 'Save changes' }));
  await screen.findByRole('button', { name: 'Sign in' });
  return view;
}

function startSession(user = editor) {
  return act(async () => useSessionStore.getState().setSession({ token: 'new-token', user }));
}

test('a 401 hides the form', async () => {
  await saveWithExpiredSession();

  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a 401 offers Sign in', async () => {
  const { user, navigations } = await saveWithExpiredSession();

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(navigations).toEqual([{ name: 'SignIn' }]);
});

test('the form keeps its input when the same editor signs in again', async () => {
  await saveWithExpiredSession();

  await startSession();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed');
});

test('another account never sees the form', async () => {
  await saveWithExpiredSession();

  await startSession(buildUser());

  await waitFor(() =>
    expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull(),
  );
});

test('a list that met a 401 loads once the editor signs in again', async () => {
  const { server } = await renderInSession(NewsListScreen, {
    routes: { 'GET /editor/news': UNAUTHENTICATED },
  });
  await screen.findByRole('button', { name: 'Sign in' });
  server.setRoutes({ 'GET /editor/news': { items: [item] } });

  await startSession();

  expect(await screen.findByText(item.title)).toBeVisible();
});

test('an offline list says that editing needs a connection', async () => {
  await renderInSession(NewsListScreen, { device: { isConnected: false } });

  expect(await screen.findByText('Editing needs a connection')).toBeVisible();
});
