/**
 * Lock Detail: one lock's stats, progress and notes.
 */

import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import BackHeader from '../../components/frame/BackHeader';
import Screen from '../../components/frame/Screen';
import ScrollBody from '../../components/frame/ScrollBody';
import DeleteLockDialog from '../../components/locks/DeleteLockDialog';
import LockStats from '../../components/locks/LockStats';
import LockTags from '../../components/locks/LockTags';
import ProgressCard from '../../components/locks/ProgressCard';
import { useStopwatch } from '../../context/StopwatchContext';
import ActionRow from '../../design-system/components/ActionRow';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import Text from '../../design-system/components/Text';
import useLongTask from '../../hooks/useLongTask';
import useQuery from '../../hooks/useQuery';
import useWrite from '../../hooks/useWrite';
import { describeLock } from '../../rules/collection';
import { capitalise, countOf, joinParts } from '../../utils/text';

function LockDetailScreen() {
  const navigation = useNavigation();
  const { lockId } = useRoute().params;
  const lock = useQuery(({ locks }) => locks.get(lockId), [lockId]);
  const stats = useQuery(({ log }) => log.stats(lockId), [lockId]);
  const stopwatch = useStopwatch();
  const write = useWrite();
  const [isDeleting, setIsDeleting] = useState(false);
  const { step, run } = useLongTask();

  const isGone = !lock && !step;
  useEffect(() => {
    if (isGone) navigation.goBack();
  }, [isGone, navigation]);

  if (!lock) return <Screen />;

  const handleTime = () => {
    if (stopwatch.getAttempt().state === 'idle') stopwatch.setLock(lockId);
    navigation.popTo('Tabs', { screen: 'Timer' });
  };

  const handleShowLog = () => navigation.popTo('Tabs', { screen: 'Log', params: { lockId } });

  const handleEdit = () => navigation.navigate('LockForm', { lockId });

  const handleDelete = () => run('Deleting…', () => write(({ locks }) => locks.remove(lockId)));

  return (
    <Screen
      busyStep={step}
      header={(
        <BackHeader
          title={lock.name}
          action={<Button variant="link" label="Edit" onPress={handleEdit} />}
        />
      )}
      actions={<Button grow icon="stopwatch-outline" label="Time this lock" onPress={handleTime} />}
    >
      <ScrollBody>
        <View>
          <Text tone="muted">{joinParts([describeLock(lock), capitalise(lock.type)])}</Text>
          <LockTags detailed lock={lock} />
        </View>
        <LockStats bestMs={lock.bestMs} stats={stats} />
        <ProgressCard lockId={lockId} />
        {lock.notes && (
          <Card>
            <Text role="heading" aria-level={2} variant="subheading">
              Notes
            </Text>
            <Text selectable>{lock.notes}</Text>
          </Card>
        )}
        <Card divided>
          {stats.attempts > 0 && (
            <ActionRow
              icon="list-outline"
              label={`See ${countOf(stats.attempts, 'session')}`}
              trailingIcon="chevron-forward"
              onPress={handleShowLog}
            />
          )}
          <ActionRow
            icon="trash-outline"
            tone="danger"
            label="Delete lock"
            onPress={() => setIsDeleting(true)}
          />
        </Card>
      </ScrollBody>
      {isDeleting && !step && (
        <DeleteLockDialog
          lock={lock}
          sessionCount={stats.attempts}
          onConfirm={handleDelete}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

export default LockDetailScreen;
