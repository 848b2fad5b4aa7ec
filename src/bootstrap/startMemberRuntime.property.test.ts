import fc from 'fast-check';

import { createTestEnvironment } from '../../test/environment';
import { buildEvent, buildUser } from '../../test/factories';
import { createProblem, type RecordedRequest } from '../../test/fakeServer';
import { createTestQueryClient } from '../../test/renderScreen';
import { createSavedServer, getChoicesByTitle } from '../../test/savedServer';
import { createApiClient } from '../api/client';
import { getSavedEventsKey, overlayChanges, type SavedEventIndex } from '../api/savedEvents';
import type { ReminderChoice } from '../api/types';
import { useConnectivityStore } from '../stores/connectivity';
import { enqueueSave, enqueueUnsave, getQueuedChanges } from '../stores/saveQueue';
import { useSessionStore } from '../stores/session';

import { startRuntime } from './startRuntime';

const LATENCY_MS = 100;
const SETTLE_TIME_MS = 70_000;

const EVENTS = ['A', 'B', 'C'].map((title) => buildEvent({ title }));
const USERS = [
  buildUser({ defaultReminder: 'both' }),
  buildUser({ defaultReminder: 'end' }),
] as const;

const eventArbitrary = fc.constantFrom(...EVENTS);
const reminderArbitrary = fc.constantFrom<ReminderChoice>('none', 'start', 'end', 'both');
const stepArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ type: fc.constant('toggle'), event: eventArbitrary }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('setReminder'),
      event: eventArbitrary,
      reminder: reminderArbitrary,
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constant('wait'), ms: fc.constantFrom(60, 150, 2000) }),
  },
  fc.record({ type: fc.constant('setConnected'), isConnected: fc.boolean() }),
  fc.record({ type: fc.constant('signIn'), user: fc.constantFrom(...USERS) }),
  fc.record({ type: fc.constant('failNextWrite'), isApplied: fc.boolean() }),
  fc.record({ type: fc.constantFrom('restart', 'revokeSessions') }),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const FIRST_SIGN_IN: Step = { type: 'signIn', user: USERS[0] };

/** The app's runtime on one phone, a slow and faulty server, and each member's expected choices. */
function createSimulation() {
  const savedServer = createSavedServer(EVENTS);
  const expectedChoices = new Map(USERS.map(({ id }) => [id, new Map<string, ReminderChoice>()]));
  let nextWriteFault: { isApplied: boolean } | undefined;
  let tokenCount = 0;

  const routes = Object.fromEntries(
    Object.entries(savedServer.routes).map(([operation, handle]) => [
      operation,
      async (request: RecordedRequest) => {
        const fault = operation.startsWith('GET') ? undefined : nextWriteFault;
        if (fault) nextWriteFault = undefined;
        const reply = fault?.isApplied === false ? null : handle(request);
        await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
        return fault ? createProblem(503, 'unavailable') : reply;
      },
    ]),
  );
  const { services, device } = createTestEnvironment({ routes });

  function launchApp() {
    useSessionStore.setState(useSessionStore.getInitialState());
    useConnectivityStore.setState(useConnectivityStore.getInitialState());
    const queryClient = createTestQueryClient();
    queryClient.mount();
    const { ready, stop } = startRuntime(services, createApiClient(services), queryClient);
    function stopApp() {
      stop();
      queryClient.unmount();
      queryClient.clear();
    }
    return { queryClient, ready, stopApp };
  }

  let app = launchApp();

  async function runStep(step: Step) {
    await app.ready;
    const { user, setSession } = useSessionStore.getState();
    const choices = expectedChoices.get(user?.id ?? '');
    if (step.type === 'toggle' && user && choices) {
      if (choices.delete(step.event.title)) {
        await enqueueUnsave(services.storage, user.id, step.event.id);
      } else {
        choices.set(step.event.title, user.defaultReminder);
        await enqueueSave(services.storage, user, step.event);
      }
    } else if (step.type === 'setReminder' && user && choices?.has(step.event.title)) {
      choices.set(step.event.title, step.reminder);
      await enqueueSave(services.storage, user, step.event, step.reminder);
    } else if (step.type === 'setConnected') {
      device.updateSettings({ isConnected: step.isConnected });
    } else if (step.type === 'signIn') {
      const token = `token-${(tokenCount += 1)}`;
      savedServer.usersByToken.set(token, step.user);
      setSession({ token, user: step.user });
    } else if (step.type === 'failNextWrite') {
      nextWriteFault = step;
    } else if (step.type === 'revokeSessions') {
      savedServer.usersByToken.clear();
    } else if (step.type === 'restart') {
      app.stopApp();
      app = launchApp();
      await app.ready;
    }
    await jest.advanceTimersByTimeAsync(step.type === 'wait' ? step.ms : 0);
  }

  function getExpectedChoices(userId: string) {
    return Object.fromEntries(expectedChoices.get(userId) ?? []);
  }

  /** Compares what the Saved screen would list, once it has a list, with the member's choices. */
  function expectDisplayedChoices() {
    const { user } = useSessionStore.getState();
    const index = app.queryClient.getQueryData<SavedEventIndex>(getSavedEventsKey(user?.id));
    if (!user || !index) return;
    const items = overlayChanges(index, getQueuedChanges(user.id), user.defaultReminder);
    expect(getChoicesByTitle(items)).toEqual(getExpectedChoices(user.id));
  }

  return {
    runStep,
    savedServer,
    getExpectedChoices,
    expectDisplayedChoices,
    stopApp: () => app.stopApp(),
  };
}

async function verifySteps(steps: Step[]) {
  const { runStep, savedServer, getExpectedChoices, expectDisplayedChoices, stopApp } =
    createSimulation();
  try {
    for (const step of [FIRST_SIGN_IN, ...steps]) {
      await runStep(step);
      expectDisplayedChoices();
    }

    await runStep({ type: 'setConnected', isConnected: true });
    for (const user of USERS) {
      await runStep({ type: 'signIn', user });
      await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
    }
    for (const { id } of USERS) {
      expect(savedServer.getChoices(id)).toEqual(getExpectedChoices(id));
    }
  } finally {
    stopApp();
    jest.clearAllTimers();
  }
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('the list and, in the end, the server hold each member’s last choices', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

  await fc.assert(fc.asyncProperty(stepsArbitrary, verifySteps), { seed: 20270110, numRuns: 60 });
}, 120_000);
