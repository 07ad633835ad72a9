/**
 * The frame of every screen: safe areas, a header, room for the keyboard, and a bar of actions
 * that stays above it.
 */

import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import ButtonRow from '../../design-system/components/ButtonRow';
import { spacing } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  actions: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

function Screen({ header, actions, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasBarBelow = useContext(BottomTabBarHeightContext) !== undefined || Boolean(actions);
  const edges = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, edges]}>
      {header}
      <View style={[styles.body, !hasBarBelow && { paddingBottom: insets.bottom }]}>
        {children}
      </View>
      {actions && (
        <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.md }]}>
          <ButtonRow>{actions}</ButtonRow>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

Screen.propTypes = {
  header: PropTypes.node,
  actions: PropTypes.node,
  children: PropTypes.node,
};

export default Screen;
