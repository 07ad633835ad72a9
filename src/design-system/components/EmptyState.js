/**
 * Says why there is nothing to show, and what to do next.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { radius, spacing } from '../spacing';
import { makeStyles } from '../ThemeContext';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  disc: {
    padding: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  message: { maxWidth: 280 },
  action: { minWidth: 190, marginTop: spacing.md },
}));

function EmptyState({
  icon, title, message, actionLabel, onAction,
}) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}><Icon name={icon} size={44} tone="accent" /></View>
      <Text centred role="heading" aria-level={2} variant="heading">{title}</Text>
      <Text centred tone="muted" style={styles.message}>{message}</Text>
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  actionLabel: PropTypes.string,
  onAction: PropTypes.func,
};

export default EmptyState;
