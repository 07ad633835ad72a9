/**
 * Text in one of the type scale's variants and one of the palette's colours.
 */

import { memo } from 'react';
import { Text as CoreText } from 'react-native';
import PropTypes from 'prop-types';
import { mapValues } from '../../utils/objects';
import { makeStyles } from '../ThemeContext';
import { typography } from '../typography';

const useStyles = makeStyles((colors) => ({
  ...typography,
  ...mapValues(colors, (color) => ({ color })),
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
}));

function Text({
  variant = 'body', tone = 'text', tabular = false, centred = false, grow = false, style, ...props
}) {
  const styles = useStyles();
  return (
    <CoreText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles[variant],
        styles[tone],
        tabular && styles.tabular,
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

Text.propTypes = {
  variant: PropTypes.oneOf(Object.keys(typography)),
  tone: PropTypes.string,
  tabular: PropTypes.bool,
  centred: PropTypes.bool,
  grow: PropTypes.bool,
  style: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
};

export default memo(Text);
