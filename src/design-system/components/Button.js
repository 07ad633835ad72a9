/**
 * Button
 */

import PropTypes from 'prop-types';
import { radius, row, spacing } from '../spacing';
import { makeStyles } from '../ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LABEL_TONES = {
  primary: 'onBrass', secondary: 'text', danger: 'surface', link: 'accent',
};

const useStyles = makeStyles((colors) => ({
  button: {
    ...row,
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.brass },
  secondary: { backgroundColor: colors.raised },
  danger: { backgroundColor: colors.danger },
  large: { minHeight: 72, borderRadius: radius.card },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));

function Button({
  label, icon, variant = 'primary', large = false, grow = false, disabled = false, style, ...props
}) {
  const styles = useStyles();
  const tone = disabled ? 'outline' : LABEL_TONES[variant];
  const fill = styles[disabled && variant !== 'link' ? 'secondary' : variant];
  return (
    <Touchable
      {...props}
      disabled={disabled}
      style={[styles.button, fill, large && styles.large, grow && styles.grow, style]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Text centred variant={large ? 'heading' : 'bodyStrong'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  variant: PropTypes.oneOf(Object.keys(LABEL_TONES)),
  large: PropTypes.bool,
  grow: PropTypes.bool,
  disabled: PropTypes.bool,
  style: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
};

export default Button;
