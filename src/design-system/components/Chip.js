/**
 * A pill that can be selected. It is drawn smaller than the area that takes the tap.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import {
  TOUCH_TARGET, radius, row, spacing,
} from '../spacing';
import { makeStyles } from '../ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center', flexShrink: 1 },
  pill: {
    ...row,
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.round,
  },
  selected: { backgroundColor: colors.brass, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));

function Chip({
  label, selected, trailingIcon, ...props
}) {
  const styles = useStyles();
  const tone = selected ? 'onBrass' : 'text';
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.pill, selected && styles.selected]}>
        <Text variant="smallStrong" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

Chip.propTypes = {
  label: PropTypes.string.isRequired,
  selected: PropTypes.bool.isRequired,
  trailingIcon: PropTypes.string,
};

export default Chip;
