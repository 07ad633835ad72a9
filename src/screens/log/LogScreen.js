/**
 * Log: every session. The filters are the route's params, so that other screens can set them.
 */

import { useCallback, useState } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import EmptyScreen from '../../components/frame/EmptyScreen';
import Screen from '../../components/frame/Screen';
import TabHeader from '../../components/frame/TabHeader';
import LogFilters from '../../components/log/LogFilters';
import SessionEditor from '../../components/log/SessionEditor';
import SessionList from '../../components/log/SessionList';
import useQuery from '../../hooks/useQuery';
import { countOf } from '../../utils/text';

function LogScreen() {
  const navigation = useNavigation();
  const { lockId, outcome } = useRoute().params ?? {};
  // Going by the lock, not its id, drops the filter when that lock is deleted.
  const lock = useQuery(({ locks }) => locks.get(lockId), [lockId]);
  const total = useQuery(({ log }) => log.count(), []);
  const [editing, setEditing] = useState(null);

  const handleClearFilters = useCallback(() => navigation.replaceParams({}), [navigation]);

  if (total === 0) {
    return (
      <EmptyScreen
        heading="Log"
        icon="list-outline"
        title="No sessions yet — time your first pick."
        message="Every attempt you save lands here, open or not."
        actionLabel="Go to Timer"
        onAction={() => navigation.navigate('Timer')}
      />
    );
  }

  return (
    <Screen
      header={(
        <TabHeader
          title="Log"
          subtitle={`${lock || outcome ? 'Filtered from ' : ''}${countOf(total, 'session')}`}
        >
          <LogFilters lock={lock} outcome={outcome} onChange={navigation.setParams} />
        </TabHeader>
      )}
    >
      <SessionList
        key={[lock?.id, outcome].join()}
        lockId={lock?.id}
        outcome={outcome}
        onOpen={setEditing}
        onClearFilters={handleClearFilters}
      />
      {editing && <SessionEditor session={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

export default LogScreen;
