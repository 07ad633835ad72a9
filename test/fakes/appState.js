import { AppState } from 'react-native';
import { createEmitter } from '../../src/utils/emitter';

/** Lets a test play the system's part. Returns a function that reports a new app state. */
export function takeOverAppState() {
  const { subscribe, emit } = createEmitter();
  AppState.addEventListener.mockImplementation((event, listener) => (
    { remove: subscribe(listener) }
  ));
  return emit;
}
