/**
 * Timer: times a pick and records it.
 */

import { useNavigation } from '@react-navigation/native';
import EmptyScreen from '../../components/frame/EmptyScreen';
import Screen from '../../components/frame/Screen';
import TabHeader from '../../components/frame/TabHeader';
import Stopwatch from '../../components/timer/Stopwatch';
import useQuery from '../../hooks/useQuery';

function TimerScreen() {
  const navigation = useNavigation();
  const hasLocks = useQuery(({ locks }) => locks.count() > 0, []);

  if (!hasLocks) {
    return (
      <EmptyScreen
        heading="Timer"
        icon="lock-closed-outline"
        title="Add a lock first"
        message="Every attempt is timed against a lock, so each one keeps its own best."
        actionLabel="Go to Locks"
        onAction={() => navigation.navigate('Locks')}
      />
    );
  }

  return (
    <Screen header={<TabHeader title="Timer" />}>
      <Stopwatch />
    </Screen>
  );
}

export default TimerScreen;
