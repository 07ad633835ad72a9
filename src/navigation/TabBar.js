/**
 * The bottom bar. Icons fill when their tab is active, and the Timer's shows a run in progress.
 */

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import { useAttempt } from '../context/StopwatchContext';
import Icon from '../design-system/components/Icon';
import Text from '../design-system/components/Text';
import Touchable from '../design-system/components/Touchable';
import { column, radius, spacing } from '../design-system/spacing';
import { makeStyles } from '../design-system/ThemeContext';

const ICONS = {
  Roadmap: 'map', Timer: 'stopwatch', Log: 'list', Locks: 'lock-closed', Badges: 'ribbon',
};

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  tabs: { ...column, flexDirection: 'row' },
  tab: {
    flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm,
  },
  runningDot: {
    position: 'absolute',
    top: spacing.xs,
    left: '58%',
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));

function TabBar({ names, activeName, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isRunning = useAttempt((attempt) => attempt.state === 'running');

  const renderTab = (name) => {
    const isActive = name === activeName;
    const showsRun = name === 'Timer' && isRunning;
    const tone = isActive ? 'accent' : 'muted';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isActive}
        aria-label={showsRun ? `${name}, running` : name}
        onPress={() => onSelect(name)}
        style={styles.tab}
      >
        <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={tone} />
        <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.2}>{name}</Text>
        {showsRun && <View style={styles.runningDot} />}
      </Touchable>
    );
  };

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>{names.map(renderTab)}</View>
    </View>
  );
}

TabBar.propTypes = {
  names: PropTypes.arrayOf(PropTypes.oneOf(Object.keys(ICONS))).isRequired,
  activeName: PropTypes.string.isRequired,
  onSelect: PropTypes.func.isRequired,
};

export default TabBar;
