/**
 * The one way to choose a lock: recently timed first, with a search.
 * With a `noneLabel`, it also offers to choose no lock.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import EmptyState from '../../design-system/components/EmptyState';
import SearchField from '../../design-system/components/SearchField';
import { spacing } from '../../design-system/spacing';
import useQuery from '../../hooks/useQuery';
import { describeLock, recentlyTimedFirst, searchLocks } from '../../rules/collection';
import { joinParts } from '../../utils/text';
import ListBody from '../frame/ListBody';
import ChoiceRow from '../modals/ChoiceRow';
import Overlay from '../modals/Overlay';
import Sheet from '../modals/Sheet';
import NoLockMatches from './NoLockMatches';

const TITLE = 'Choose a lock';

const NO_LOCKS = (
  <EmptyState
    icon="lock-closed-outline"
    title="No locks yet"
    message="Add one on the Locks tab and it will be here."
  />
);

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

function LockPicker({
  chosenId = null, noneLabel, onChoose, onClose,
}) {
  const [query, setQuery] = useState('');
  const locks = useQuery((repository) => recentlyTimedFirst(repository.locks.list()), []);

  const renderItem = ({ item }) => (
    <ChoiceRow
      icon={item.opened ? 'lock-open-outline' : 'lock-closed-outline'}
      label={item.name}
      detail={joinParts([describeLock(item), item.beltName, !item.owned && 'Not owned'])}
      chosen={item.id === chosenId}
      onPress={() => onChoose(item.id)}
    />
  );

  return (
    <Overlay label={TITLE} onDismiss={onClose}>
      <Sheet tall title={TITLE} onClose={onClose}>
        <View style={styles.search}>
          <SearchField label="Search locks" value={query} onChangeText={setQuery} />
        </View>
        {noneLabel && query === '' && (
          <ChoiceRow
            icon="remove-circle-outline"
            label={noneLabel}
            chosen={chosenId === null}
            onPress={() => onChoose(null)}
          />
        )}
        <ListBody
          edgeToEdge
          key={query}
          items={searchLocks(locks, query)}
          renderItem={renderItem}
          empty={locks.length > 0 ? <NoLockMatches /> : NO_LOCKS}
        />
      </Sheet>
    </Overlay>
  );
}

LockPicker.propTypes = {
  chosenId: PropTypes.string,
  noneLabel: PropTypes.string,
  onChoose: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default LockPicker;
