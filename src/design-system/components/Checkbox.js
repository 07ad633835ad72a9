/**
 * A checkbox whose label is part of the target.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { row, spacing } from '../spacing';
import { makeStyles } from '../ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const BOX_SIZE = 28;

/** From the checkbox's edge to its label, for lining other things up under the label. */
export const CHECKBOX_INDENT = BOX_SIZE + spacing.md;

const useStyles = makeStyles((colors) => ({
  row: { ...row, gap: spacing.md, paddingVertical: spacing.xs },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: spacing.sm,
  },
  checked: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.brass },
}));

function Checkbox({ label, checked, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="checkmark-sharp" tone="onBrass" />}
      </View>
      <Text grow variant="bodyStrong">
        {label}
      </Text>
    </Touchable>
  );
}

Checkbox.propTypes = {
  label: PropTypes.string.isRequired,
  checked: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default Checkbox;
