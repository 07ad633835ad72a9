/**
 * A pretend phone: fake services, and the real app launched on them.
 */

import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { addSampleData } from '../../dev/sample/addSampleData';
import { takeOverAppState } from '../fakes/appState';
import { createFakeClipboard } from '../fakes/clipboard';
import { createFakeFiles } from '../fakes/files';
import { createMemoryRepository } from '../fakes/repository';
import { createFakeScreenAwake } from '../fakes/screenAwake';
import { WINDOW_METRICS } from '../fakes/windowMetrics';
import { addLock, addOpens } from './records';
import { settle, tap } from './user';

export async function createPhone() {
  const store = await createMemoryRepository();
  const reportAppState = takeOverAppState();
  const services = {
    clipboard: createFakeClipboard(),
    clock: store.clock,
    files: createFakeFiles(),
    screenAwake: createFakeScreenAwake(),
    openRepository: async () => store.repository,
  };

  const phone = {
    ...store,
    ...services,

    async launch(overrides) {
      render(<App services={{ ...services, ...overrides }} windowMetrics={WINDOW_METRICS} />);
      await settle();
    },

    kill() {
      screen.unmount();
      store.clock.restartMonotonic();
    },

    setAppState: (state) => act(async () => reportAppState(state)),

    /** Moves the clock in one jump, then lets a few frames run. */
    async wait(ms) {
      store.clock.advance(ms);
      await settle();
    },

    /** From an idle Timer: times an attempt and leaves it stopped. */
    async time(ms) {
      await tap('Start');
      await phone.wait(ms);
      await tap('Stop');
    },

    async record(ms, outcome = 'Success') {
      await phone.time(ms);
      await tap(outcome, 'Save');
    },
  };
  return phone;
}

export async function launchWithSample(...steps) {
  const phone = await createPhone();
  await addSampleData(phone.database, phone.clock.now().wall);
  await phone.launch();
  await tap(...steps);
  return phone;
}

/** Launches with one lock, "Brass 4-pin", opened in each of `seconds`, and taps through `steps`. */
export async function launchWithLock(seconds, ...steps) {
  const phone = await createPhone();
  const lockId = await addLock(phone);
  await addOpens(phone, lockId, seconds);
  await phone.launch();
  await tap(...steps);
  return { ...phone, lockId };
}
