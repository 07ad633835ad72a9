/**
 * The modal layer under every dialog and sheet. It shows for as long as it is mounted.
 * Android's Back, Escape and a tap on the scrim all call `onDismiss`. It has no animation, because
 * iOS freezes if one modal opens while another is still fading out.
 */

import { useLayoutEffect } from 'react';
import {
  KeyboardAvoidingView, Modal, Pressable, StyleSheet,
} from 'react-native';
import PropTypes from 'prop-types';
import { TapCover, useRaiseShield, useShieldAfter } from '../../context/TapShieldContext';
import { makeStyles } from '../../design-system/ThemeContext';
import ToastOutlet from '../frame/ToastOutlet';

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));

function Overlay({ label, onDismiss = () => {}, children }) {
  const styles = useStyles();
  const raiseShield = useRaiseShield();
  useLayoutEffect(raiseShield, [raiseShield]);
  useShieldAfter(label);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={styles.scrim}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
      <ToastOutlet />
      <TapCover />
    </Modal>
  );
}

Overlay.propTypes = {
  label: PropTypes.string.isRequired,
  onDismiss: PropTypes.func,
  children: PropTypes.node.isRequired,
};

export default Overlay;
