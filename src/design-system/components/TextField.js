/**
 * A text input with its label above and its error below.
 */

import { useState } from 'react';
import { TextInput, View } from 'react-native';
import PropTypes from 'prop-types';
import { radius, row, spacing } from '../spacing';
import { makeStyles, useTheme } from '../ThemeContext';
import { typography } from '../typography';
import ErrorText from './ErrorText';
import Icon from './Icon';
import Text from './Text';

export const fieldBox = (colors) => ({
  ...row,
  gap: spacing.sm,
  minHeight: 48,
  paddingLeft: spacing.md,
  backgroundColor: colors.surface,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: radius.control,
});

const useStyles = makeStyles((colors) => ({
  field: { gap: spacing.xs },
  box: fieldBox(colors),
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 160, textAlignVertical: 'top' },
}));

function TextField({
  label, labelHidden = false, icon, trailing, error, multiline = false, style, onBlur, ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);

  const handleBlur = () => {
    setFocused(false);
    onBlur?.();
  };

  return (
    <View style={[styles.field, style]}>
      {!labelHidden && <Text aria-hidden variant="label" tone="muted">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} size={18} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          {...props}
          multiline={multiline}
          // Browsers know only this older spelling of submitBehavior.
          blurOnSubmit={props.submitBehavior === 'submit' ? multiline : undefined}
          onFocus={() => setFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {error && <ErrorText message={error} />}
    </View>
  );
}

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  labelHidden: PropTypes.bool,
  icon: PropTypes.string,
  trailing: PropTypes.node,
  error: PropTypes.string,
  multiline: PropTypes.bool,
  style: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
  submitBehavior: PropTypes.string,
  onBlur: PropTypes.func,
};

export default TextField;
