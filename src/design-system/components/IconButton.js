/**
 * A round button that shows only an icon.
 */

import PropTypes from 'prop-types';
import { radius } from '../spacing';
import { makeStyles } from '../ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

const useStyles = makeStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  filled: { backgroundColor: colors.brass },
  disabled: { opacity: 0.3 },
}));

function IconButton({
  icon, label, tone = 'text', filled = false, disabled = false, onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, filled && styles.filled, disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} tone={filled ? 'onBrass' : tone} />
    </Touchable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  tone: PropTypes.string,
  filled: PropTypes.bool,
  disabled: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

export default IconButton;
