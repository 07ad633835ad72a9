/**
 * An item in edit mode. It moves by buttons, not by dragging, so a screen reader can move it too.
 */

import { memo, useState } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Icon from '../../design-system/components/Icon';
import IconButton from '../../design-system/components/IconButton';
import Text from '../../design-system/components/Text';
import Touchable from '../../design-system/components/Touchable';
import { row, spacing } from '../../design-system/spacing';
import { announce } from '../../design-system/useAnnouncement';
import useWrite from '../../hooks/useWrite';
import { requirementShape } from '../shapes';
import ItemEditor from './ItemEditor';

const styles = StyleSheet.create({
  item: { ...row, paddingRight: spacing.xs },
  words: {
    ...row,
    flex: 1,
    gap: spacing.md,
    minHeight: 56,
    padding: spacing.md,
    paddingRight: 0,
  },
});

function EditableItem({ item, index, count }) {
  const write = useWrite();
  const [isEditing, setIsEditing] = useState(false);

  const moveTo = async (place) => {
    const moved = await write(({ requirements }) => requirements.moveTo(item.id, place));
    if (moved) announce(`Moved to ${place + 1} of ${count}`);
  };

  return (
    <View style={styles.item}>
      <Touchable
        aria-label={`Rename or delete: ${item.text}`}
        onPress={() => setIsEditing(true)}
        style={styles.words}
      >
        <Icon name="create-outline" tone="accent" />
        <Text grow>{item.text}</Text>
      </Touchable>
      <IconButton
        icon="arrow-up"
        label={`Move up: ${item.text}`}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move down: ${item.text}`}
        disabled={index === count - 1}
        onPress={() => moveTo(index + 1)}
      />
      {isEditing && <ItemEditor item={item} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

EditableItem.propTypes = {
  item: requirementShape.isRequired,
  index: PropTypes.number.isRequired,
  count: PropTypes.number.isRequired,
};

export default memo(EditableItem, isEqual);
