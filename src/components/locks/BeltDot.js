/**
 * A belt's colour as an outlined dot.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { radius } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';

const useStyles = makeStyles((colors) => ({
  dot: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.round },
}));

function BeltDot({ color, size = 10 }) {
  const styles = useStyles();
  return <View style={[styles.dot, { width: size, height: size, backgroundColor: color }]} />;
}

BeltDot.propTypes = {
  color: PropTypes.string.isRequired,
  size: PropTypes.number,
};

export default BeltDot;
