/**
 * When `scene` changes, new controls appear under the finger. This swallows touches for a moment,
 * without looking any different, so that a double tap counts once.
 */

import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';

const DOUBLE_TAP_MS = 300;

const styles = StyleSheet.create({
  open: { flex: 1 },
  shielded: { flex: 1, pointerEvents: 'box-only' },
});

function DoubleTapShield({ scene, children }) {
  const [isShielded, setIsShielded] = useState(false);
  const lastScene = useRef(scene);

  useLayoutEffect(() => {
    if (lastScene.current === scene) return undefined;
    lastScene.current = scene;
    setIsShielded(true);
    const timer = setTimeout(() => setIsShielded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [scene]);

  return (
    <View
      // Also catches a touch that was already on its way when the native view changed.
      onStartShouldSetResponderCapture={() => isShielded}
      style={isShielded ? styles.shielded : styles.open}
    >
      {children}
    </View>
  );
}

DoubleTapShield.propTypes = {
  scene: PropTypes.string.isRequired,
  children: PropTypes.node.isRequired,
};

export default DoubleTapShield;
