/**
 * Timer: times a pick and records it.
 */

import { useNavigation } from '@react-navigation/native';
import Screen from '../../components/frame/Screen';
import ScrollBody from '../../components/frame/ScrollBody';
import TabHeader from '../../components/frame/TabHeader';
import Stopwatch from '../../components/timer/Stopwatch';
import EmptyState from '../../design-system/components/EmptyState';
import useQuery from '../../hooks/useQuery';

function TimerScreen() {
  const navigation = useNavigation();
  const hasLocks = useQuery(({ locks }) => locks.count() > 0, []);
  return (
    <Screen header={<TabHeader title="Timer" />}>
      {hasLocks ? <Stopwatch /> : (
        <ScrollBody>
          <EmptyState
            icon="lock-closed-outline"
            title="Add a lock first"
            message="Every attempt is timed against a lock, so each one keeps its own best."
            actionLabel="Go to Locks"
            onAction={() => navigation.navigate('Locks')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

export default TimerScreen;
