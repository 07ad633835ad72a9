/**
 * A belt at a glance: swatch, name, state and how much of its checklist is done.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import ProgressBar from '../../design-system/components/ProgressBar';
import Tag from '../../design-system/components/Tag';
import Text from '../../design-system/components/Text';
import { row, spacing } from '../../design-system/spacing';
import { useTheme } from '../../design-system/ThemeContext';
import { beltShape } from '../shapes';
import BeltKnot from './BeltKnot';

const STATES = {
  earned: { label: 'Earned', tagTone: 'success', barTone: 'success' },
  target: { label: 'Current target', tagTone: 'onBrass', barTone: 'accent' },
  locked: { label: 'Locked', tagTone: 'muted', barTone: 'accent' },
};

const styles = StyleSheet.create({
  summary: { ...row, gap: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  line: {
    ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm,
  },
});

const countItems = (belt) => `${belt.doneCount} of ${belt.itemCount} requirements`;

export function describeBelt(belt) {
  return `${belt.name}, ${STATES[belt.state].label}, ${countItems(belt)}`;
}

function BeltSummary({ belt, greyed = false }) {
  const { colors } = useTheme();
  const { label, tagTone, barTone } = STATES[belt.state];
  return (
    <View style={styles.summary}>
      <BeltKnot color={greyed ? colors.border : belt.colorHex} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="subheading" tone={greyed ? 'muted' : 'text'}>{belt.name}</Text>
          <Tag label={label} tone={greyed ? 'muted' : tagTone} />
        </View>
        <View style={styles.line}>
          <ProgressBar fraction={belt.progress} tone={greyed ? 'outline' : barTone} />
          <Text variant="caption" tone="muted">{countItems(belt)}</Text>
        </View>
      </View>
    </View>
  );
}

BeltSummary.propTypes = {
  belt: beltShape.isRequired,
  greyed: PropTypes.bool,
};

export default BeltSummary;
