/**
 * The top of a tab: a large title, an optional action, and controls that don't scroll away.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Text from '../../design-system/components/Text';
import {
  TOUCH_TARGET, column, row, spacing,
} from '../../design-system/spacing';

const styles = StyleSheet.create({
  header: {
    ...column,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  titleRow: { ...row, minHeight: TOUCH_TARGET },
  titles: { flex: 1 },
});

function TabHeader({
  title, subtitle, action, children,
}) {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={1} variant="title" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

TabHeader.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.node,
  action: PropTypes.node,
  children: PropTypes.node,
};

export default TabHeader;
