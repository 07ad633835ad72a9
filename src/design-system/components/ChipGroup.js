/**
 * One choice among a few, as chips.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Chip from './Chip';

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, maxWidth: '100%',
  },
});

function ChipGroup({
  label, options, value = null, onChange,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

ChipGroup.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.shape({
    label: PropTypes.string.isRequired,
    value: PropTypes.string,
  })).isRequired,
  value: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};

export default ChipGroup;
