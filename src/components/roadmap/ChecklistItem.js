/**
 * An item on Belt Detail: its tick and its linked lock.
 */

import { memo, useState } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';
import { CHECKBOX_INDENT } from '../../design-system/components/Checkbox';
import Icon from '../../design-system/components/Icon';
import Text from '../../design-system/components/Text';
import Touchable from '../../design-system/components/Touchable';
import { row, spacing } from '../../design-system/spacing';
import { formatSeconds } from '../../utils/durations';
import { joinParts } from '../../utils/text';
import { requirementShape } from '../shapes';
import ItemCheckbox from './ItemCheckbox';
import ItemLockPicker from './ItemLockPicker';

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  link: {
    ...row,
    gap: spacing.sm,
    marginLeft: CHECKBOX_INDENT,
    paddingBottom: spacing.md,
  },
});

function linkLook(lock) {
  if (!lock) return { icon: 'add', label: 'Link a lock', tone: 'accent' };
  return {
    icon: lock.opened ? 'lock-open-outline' : 'lock-closed-outline',
    label: joinParts([lock.name, lock.opened && `best ${formatSeconds(lock.bestMs)}`]),
    tone: 'muted',
  };
}

function ChecklistItem({ item }) {
  const [isPicking, setIsPicking] = useState(false);
  const { icon, label, tone } = linkLook(item.lock);
  return (
    <View style={styles.item}>
      <ItemCheckbox item={item} />
      <Touchable
        aria-label={`Lock for ${item.text}: ${label}`}
        onPress={() => setIsPicking(true)}
        style={styles.link}
      >
        <Icon name={icon} size={16} tone={tone} />
        <Text grow variant="smallStrong" tone={tone}>
          {label}
        </Text>
      </Touchable>
      {isPicking && <ItemLockPicker item={item} onClose={() => setIsPicking(false)} />}
    </View>
  );
}

ChecklistItem.propTypes = {
  item: requirementShape.isRequired,
};

export default memo(ChecklistItem, isEqual);
