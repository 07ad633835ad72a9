/**
 * The base of every control: large enough for a thumb, and dimmed while pressed.
 */

import { Pressable, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { TOUCH_TARGET } from '../spacing';

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
});

function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      delayPressIn={0}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

Touchable.propTypes = {
  style: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
};

export default Touchable;
