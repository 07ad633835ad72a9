import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter, KeyboardAvoidingView, Modal, ScrollView,
} from 'react-native';
import { WINDOW_METRICS } from '../fakes/windowMetrics';
import { launchWithLock } from '../support/phone';
import { hasControl, settle } from '../support/user';

const { frame, insets } = WINDOW_METRICS;

test("Android's Back closes a question, then its sheet, and deletes nothing", async () => {
  const phone = await launchWithLock([42], 'Log', '00:42.00', 'Delete session');
  const pressBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  pressBack();
  expect(hasControl('Delete session')).toBe(true);
  pressBack();
  expect(hasControl('00:42.00')).toBe(true);
  expect(phone.tables().Session).toHaveLength(1);
});

test('a form clears the notch, and lifts its Save button above the keyboard', async () => {
  await launchWithLock([], 'Locks', 'Add lock');
  const [avoider, content] = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)
    .findAll((node) => node.type === 'View');
  expect(content).toHaveStyle({ paddingTop: insets.top });

  const keyboard = { screenY: frame.height - 300, height: 300 };
  await act(() => avoider.props.onLayout({ nativeEvent: { layout: frame }, persist() {} }));
  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: keyboard }));
  await settle();
  expect(avoider).toHaveStyle({ paddingBottom: keyboard.height - insets.bottom });
});

test('with the keyboard up, every list and form takes the first tap', async () => {
  await launchWithLock([42], 'Timer', 'Log', 'Locks', 'Add lock');
  const settings = screen.UNSAFE_getAllByType(ScrollView)
    .map(({ props }) => props.keyboardShouldPersistTaps);
  expect(settings).toEqual(Array(6).fill('handled'));
});
