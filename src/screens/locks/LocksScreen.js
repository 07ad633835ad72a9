/**
 * Locks: the collection.
 */

import { useCallback, useDeferredValue, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import EmptyScreen from '../../components/frame/EmptyScreen';
import Screen from '../../components/frame/Screen';
import TabHeader from '../../components/frame/TabHeader';
import LockList from '../../components/locks/LockList';
import IconButton from '../../design-system/components/IconButton';
import SearchField from '../../design-system/components/SearchField';
import useQuery from '../../hooks/useQuery';

function LocksScreen() {
  const navigation = useNavigation();
  const locks = useQuery((repository) => repository.locks.list(), []);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);

  const handleOpen = useCallback(
    (lockId) => navigation.navigate('LockDetail', { lockId }),
    [navigation],
  );

  const handleAdd = () => {
    // A search left in place could hide the new lock.
    setTyped('');
    navigation.navigate('LockForm');
  };

  const addButton = <IconButton filled icon="add" label="Add lock" onPress={handleAdd} />;

  if (locks.length === 0) {
    return (
      <EmptyScreen
        heading="Locks"
        headerAction={addButton}
        icon="lock-closed-outline"
        title="Add the locks you own."
        message="A name is all it takes. Borrowed locks are welcome too."
        actionLabel="Add your first lock"
        onAction={handleAdd}
      />
    );
  }

  const opened = locks.filter((lock) => lock.opened).length;
  return (
    <Screen
      header={(
        <TabHeader
          title="Locks"
          subtitle={`${opened} of ${locks.length} opened`}
          action={addButton}
        >
          <SearchField label="Search locks" value={typed} onChangeText={setTyped} />
        </TabHeader>
      )}
    >
      <LockList key={query} locks={locks} query={query} onOpen={handleOpen} />
    </Screen>
  );
}

export default LocksScreen;
