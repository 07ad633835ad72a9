import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import {
  logRows, settle, tap, type, visibleText,
} from '../support/user';
import { disk, nativeModules } from './native/modules';

const { ReactNativeKCKeepAwake: keepAwake, RNCClipboard, RNShare } = nativeModules;

test('index.js records a pick, keeps it, copies a post and exports, on the real services', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [name, provideApp] = register.mock.lastCall;
  const PhoneApp = provideApp();
  expect(name).toBe('LastPin');

  const firstLaunch = render(<PhoneApp />);
  await settle();
  await tap('Locks', 'Add lock');
  await type('Name', 'Brass 4-pin');
  await tap('Save', 'Timer', 'Start');
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  await settle(2000);
  await tap('Stop', 'Success', 'Save');
  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);

  firstLaunch.unmount();
  render(<PhoneApp />);
  await settle();
  await tap('Log');
  expect(logRows()).toEqual([expect.stringMatching(/^Brass 4-pin, 00:02\.\d\d, .*, Best/)]);

  await tap('Roadmap', 'Build submission', 'Next', 'Preview', 'Copy', 'Go back');
  expect(RNCClipboard.setString).toHaveBeenCalledWith('# Belt submission: White');

  // A share that never settles holds nothing up.
  RNShare.open.mockReturnValue(new Promise(() => {}));
  await tap('Settings', 'Export all data', 'Export all data');
  expect(RNShare.open).toHaveBeenCalledTimes(2);
  expect(visibleText()).not.toContain('Never exported');
  expect(JSON.parse([...disk.values()].find(Boolean)).sessions).toHaveLength(1);
});
