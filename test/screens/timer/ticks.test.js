import { screen } from '@testing-library/react-native';
import { launchWithLock } from '../../support/phone';
import { SECOND } from '../../support/records';
import { digits, settle } from '../../support/user';

describe('a tick', () => {
  // A component that renders makes new props for the elements that it returns.
  const allProps = () => screen.UNSAFE_root.findAll(() => true).map((node) => node.props);

  test('renders the digits and nothing else', async () => {
    const phone = await launchWithLock([42], 'Log', 'Timer', 'Start');
    await settle(5 * SECOND);
    const before = new Set(allProps());
    await phone.wait(1230);

    const ofDigits = screen.UNSAFE_getByProps({ role: 'timer' }).findAll(() => true);
    expect(digits()).toBe('00:01.23');
    expect(allProps().filter((props) => !before.has(props))).toHaveLength(ofDigits.length);
  });

  test('does not happen while the digits are out of sight', async () => {
    const phone = await launchWithLock([], 'Timer', 'Start', 'Locks');
    await settle(5 * SECOND);
    const now = jest.spyOn(phone.clock, 'now');
    await phone.wait(SECOND);
    expect(now).not.toHaveBeenCalled();
  });
});
