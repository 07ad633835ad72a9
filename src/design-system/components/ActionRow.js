/**
 * A row of a divided card that does something, or leads somewhere.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { row, spacing } from '../spacing';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const styles = StyleSheet.create({
  row: {
    ...row,
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
});

function ActionRow({
  icon, label, detail, tone = 'text', trailingIcon, ...props
}) {
  return (
    <Touchable {...props} style={styles.row}>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <View style={styles.words}>
        <Text variant="bodyStrong" tone={tone}>{label}</Text>
        {Boolean(detail) && <Text variant="small" tone="muted">{detail}</Text>}
      </View>
      {trailingIcon && <Icon name={trailingIcon} tone={tone} />}
    </Touchable>
  );
}

ActionRow.propTypes = {
  icon: PropTypes.string,
  label: PropTypes.string.isRequired,
  detail: PropTypes.string,
  tone: PropTypes.string,
  trailingIcon: PropTypes.string,
};

export default ActionRow;
