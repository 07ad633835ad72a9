/**
 * Card. When `divided`, its children are full-width rows with a line between them.
 */

import { Children } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { radius, spacing } from '../spacing';
import { makeStyles } from '../ThemeContext';

export const cardSurface = (colors) => ({
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radius.card,
});

const useStyles = makeStyles((colors) => ({
  padded: { ...cardSurface(colors), padding: spacing.lg, gap: spacing.md },
  divided: { ...cardSurface(colors), overflow: 'hidden' },
  laterRow: { borderTopWidth: 1, borderColor: colors.border },
}));

function Card({
  divided = false, style, children, ...props
}) {
  const styles = useStyles();
  if (!divided) return <View {...props} style={[styles.padded, style]}>{children}</View>;
  return (
    <View {...props} style={[styles.divided, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.laterRow}>{child}</View>
      ))}
    </View>
  );
}

Card.propTypes = {
  divided: PropTypes.bool,
  style: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
  children: PropTypes.node.isRequired,
};

export default Card;
