/**
 * The stack of toasts at the top of the screen. Touches pass through it.
 */

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import { useToastOutlet } from '../../context/ToastContext';
import Icon from '../../design-system/components/Icon';
import Text from '../../design-system/components/Text';
import {
  column, radius, row, spacing,
} from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';
import useAnnouncement from '../../design-system/useAnnouncement';

const ICONS = { done: 'checkmark-circle', badge: 'ribbon', error: 'alert-circle' };

const useStyles = makeStyles((colors) => ({
  stack: {
    ...column,
    position: 'absolute',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
  toast: {
    ...row,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
}));

function Toast({ message, kind }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={[styles.toast, kind === 'error' && styles.error]}>
      <Icon name={ICONS[kind]} tone="background" />
      <Text grow variant="bodyStrong" tone="background">{message}</Text>
    </View>
  );
}

Toast.propTypes = {
  message: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(Object.keys(ICONS)).isRequired,
};

function ToastOutlet() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toasts = useToastOutlet();
  return (
    <View role="log" style={[styles.stack, { top: insets.top + spacing.md }]}>
      {toasts.map(({ message, kind }) => <Toast key={message} message={message} kind={kind} />)}
    </View>
  );
}

export default ToastOutlet;
