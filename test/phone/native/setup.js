/**
 * Puts the stand-ins where a phone would put its native objects. Above them, every library runs
 * its own JavaScript.
 */

import { NativeModules } from 'react-native';
import { WINDOW_METRICS } from '../../fakes/windowMetrics';
import { nativeModules } from './modules';
import { nativeSqlite as mockNativeSqlite } from './sqlite';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNativeSqlite },
}));

Object.assign(NativeModules, nativeModules, {
  RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }) },
});
