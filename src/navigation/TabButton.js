/**
 * One tab. Its icon fills when it is active, and the Timer's shows a run in progress.
 */

import { memo } from 'react';
import { Platform, View } from 'react-native';
import PropTypes from 'prop-types';
import { useAttempt } from '../context/StopwatchContext';
import Icon from '../design-system/components/Icon';
import Text from '../design-system/components/Text';
import Touchable from '../design-system/components/Touchable';
import { radius, spacing } from '../design-system/spacing';
import { makeStyles } from '../design-system/ThemeContext';

const ICONS = {
  Roadmap: 'map', Timer: 'stopwatch', Log: 'list', Locks: 'lock-closed', Badges: 'ribbon',
};

// VoiceOver has no word for the tab role.
const ROLE = Platform.select({ ios: 'button', default: 'tab' });

const useStyles = makeStyles((colors) => ({
  tab: {
    flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm,
  },
  runningDot: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    width: 14,
    height: 14,
    marginLeft: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));

function TabButton({ name, active, onPress }) {
  const styles = useStyles();
  const showsRun = useAttempt((attempt) => name === 'Timer' && attempt.state === 'running');
  const tone = active ? 'accent' : 'muted';
  return (
    <Touchable
      role={ROLE}
      aria-selected={active}
      aria-label={showsRun ? `${name}, running` : name}
      onPress={() => onPress(name)}
      style={styles.tab}
    >
      <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={tone} />
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.2}>{name}</Text>
      {showsRun && <View style={styles.runningDot} />}
    </Touchable>
  );
}

TabButton.propTypes = {
  name: PropTypes.oneOf(Object.keys(ICONS)).isRequired,
  active: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default memo(TabButton);
