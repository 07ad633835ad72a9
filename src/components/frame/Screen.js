/**
 * The frame of every screen: safe areas, a header, room for the keyboard, and a bar of actions
 * that stays above it. A `busyStep` puts all of it out of reach.
 */

import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import ButtonRow from '../../design-system/components/ButtonRow';
import { spacing } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';
import BusyCover from './BusyCover';

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  actions: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

function Screen({
  header, actions, busyStep, children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const isBusy = Boolean(busyStep);
  const edges = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: actions ? 0 : bottomInset,
  };

  return (
    // The keyboard covers the home bar, so the room kept for that bar counts toward it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View aria-hidden={isBusy} inert={isBusy} style={[styles.fill, edges]}>
        {header}
        <View style={styles.fill}>{children}</View>
        {actions && (
          <View style={[styles.actions, { paddingBottom: bottomInset + spacing.md }]}>
            <ButtonRow>{actions}</ButtonRow>
          </View>
        )}
      </View>
      {isBusy && <BusyCover step={busyStep} />}
    </KeyboardAvoidingView>
  );
}

Screen.propTypes = {
  header: PropTypes.node,
  actions: PropTypes.node,
  busyStep: PropTypes.string,
  children: PropTypes.node,
};

export default Screen;
