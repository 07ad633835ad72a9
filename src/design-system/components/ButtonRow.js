/**
 * Buttons side by side, or on more lines when their labels need the room.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { column, spacing } from '../spacing';

const styles = StyleSheet.create({
  buttons: {
    ...column, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm,
  },
});

function ButtonRow({ children }) {
  return <View style={styles.buttons}>{children}</View>;
}

ButtonRow.propTypes = {
  children: PropTypes.node.isRequired,
};

export default ButtonRow;
