/**
 * Makes a double tap count once. When new controls appear under the finger, the shield swallows
 * touches for a moment, without looking any different.
 */

import {
  createContext, useContext, useLayoutEffect, useState, useSyncExternalStore,
} from 'react';
import { StyleSheet, View } from 'react-native';
import debounce from 'lodash.debounce';
import PropTypes from 'prop-types';
import { createEmitter } from '../utils/emitter';

const DOUBLE_TAP_MS = 300;

const styles = StyleSheet.create({
  app: { flex: 1 },
});

function createShield() {
  const { subscribe, emit } = createEmitter();
  let isUp = false;

  function setUp(next) {
    isUp = next;
    emit();
  }

  const lowerSoon = debounce(() => setUp(false), DOUBLE_TAP_MS);

  return {
    subscribe,
    isUp: () => isUp,
    raise() {
      setUp(true);
      lowerSoon();
    },
  };
}

const TapShieldContext = createContext(null);

/** A browser's clicks bypass the responder system, so the app and each modal also get a cover. */
export function TapCover() {
  const shield = useContext(TapShieldContext);
  const isUp = useSyncExternalStore(shield.subscribe, shield.isUp);
  return isUp && <View style={StyleSheet.absoluteFill} />;
}

export function TapShieldProvider({ children }) {
  const [shield] = useState(createShield);
  return (
    <TapShieldContext value={shield}>
      <View onStartShouldSetResponderCapture={shield.isUp} style={styles.app}>
        {children}
        <TapCover />
      </View>
    </TapShieldContext>
  );
}

TapShieldProvider.propTypes = {
  children: PropTypes.node.isRequired,
};

export function useRaiseShield() {
  return useContext(TapShieldContext).raise;
}

/** Raises the shield whenever `scene` gives way to another, or its component goes. */
export function useShieldAfter(scene) {
  const raise = useRaiseShield();
  useLayoutEffect(() => raise, [raise, scene]);
}
