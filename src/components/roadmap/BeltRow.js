/**
 * A belt in a list. On the Roadmap it is a button. Given `chosen`, it is one option of a choice,
 * and greyed out if it is already earned.
 */

import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import Icon from '../../design-system/components/Icon';
import Touchable from '../../design-system/components/Touchable';
import { row, spacing } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';
import { beltShape } from '../shapes';
import BeltSummary, { describeBelt } from './BeltSummary';

const useStyles = makeStyles((colors) => ({
  row: { ...row, gap: spacing.sm, padding: spacing.md },
  highlighted: { backgroundColor: colors.accentSoft },
  summary: { flex: 1 },
}));

function BeltRow({ belt, chosen, onPress }) {
  const styles = useStyles();
  const isOption = chosen !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={chosen}
      aria-label={describeBelt(belt)}
      onPress={() => onPress(belt.id)}
      style={[styles.row, (chosen ?? belt.state === 'target') && styles.highlighted]}
    >
      {isOption && (
        <Icon
          name={chosen ? 'radio-button-on' : 'radio-button-off'}
          tone={chosen ? 'accent' : 'outline'}
        />
      )}
      <View style={styles.summary}>
        <BeltSummary belt={belt} greyed={isOption && belt.state === 'earned'} />
      </View>
    </Touchable>
  );
}

BeltRow.propTypes = {
  belt: beltShape.isRequired,
  chosen: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

export default memo(BeltRow, isEqual);
