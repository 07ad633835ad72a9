/**
 * A decorative icon. Whatever holds it supplies the words.
 */

import { memo } from 'react';
import Ionicons from '@react-native-vector-icons/ionicons/static';
import PropTypes from 'prop-types';
import { useTheme } from '../ThemeContext';

function Icon({ name, size = 20, tone = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  tone: PropTypes.string,
};

export default memo(Icon);
