/**
 * A scrolling list of any length, which mounts only the rows near the screen.
 */

import { FlatList, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { column, spacing } from '../../design-system/spacing';

const FRAME_MS = 16;

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, paddingBottom: spacing.lg },
  inset: { paddingHorizontal: spacing.lg },
});

function ListBody({
  items, renderItem, firstRows = 10, edgeToEdge = false, empty, onEndReached,
}) {
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListEmptyComponent={empty}
      initialNumToRender={firstRows}
      // A few rows on every frame, rather than many in one long frame.
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={FRAME_MS}
      scrollEventThrottle={FRAME_MS}
      windowSize={5}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !edgeToEdge && styles.inset]}
    />
  );
}

ListBody.propTypes = {
  items: PropTypes.arrayOf(PropTypes.shape({ id: PropTypes.string.isRequired })).isRequired,
  renderItem: PropTypes.func.isRequired,
  firstRows: PropTypes.number,
  edgeToEdge: PropTypes.bool,
  empty: PropTypes.element.isRequired,
  onEndReached: PropTypes.func,
};

export default ListBody;
