/**
 * The bottom bar.
 */

import { useCallback } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import { column } from '../design-system/spacing';
import { makeStyles } from '../design-system/ThemeContext';
import TabButton from './TabButton';

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  tabs: { ...column, flexDirection: 'row' },
}));

function TabBar({ names, activeName, navigate }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // Merging keeps the tab's params, which are the Log's filters.
  const handleSelect = useCallback(
    (name) => navigate(name, undefined, { merge: true }),
    [navigate],
  );

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {names.map((name) => (
          <TabButton key={name} name={name} active={name === activeName} onPress={handleSelect} />
        ))}
      </View>
    </View>
  );
}

TabBar.propTypes = {
  names: PropTypes.arrayOf(PropTypes.string).isRequired,
  activeName: PropTypes.string.isRequired,
  navigate: PropTypes.func.isRequired,
};

export default TabBar;
