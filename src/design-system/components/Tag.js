/**
 * A small pill that states a fact. `children` go before the label.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { radius, row, spacing } from '../spacing';
import { makeStyles } from '../ThemeContext';
import Text from './Text';

const useStyles = makeStyles((colors) => ({
  tag: {
    ...row,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  muted: { backgroundColor: colors.raised },
  accent: { backgroundColor: colors.accentSoft },
  success: { backgroundColor: colors.successSoft },
  danger: { backgroundColor: colors.dangerSoft },
  onBrass: { backgroundColor: colors.brass },
}));

function Tag({ label, tone = 'muted', children }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      {children}
      <Text variant="captionStrong" tone={tone}>{label}</Text>
    </View>
  );
}

Tag.propTypes = {
  label: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(['muted', 'accent', 'success', 'danger', 'onBrass']),
  children: PropTypes.node,
};

export default Tag;
