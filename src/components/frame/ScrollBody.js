/**
 * A scrolling column of content. The first tap on a control works while the keyboard is up.
 */

import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { column, spacing } from '../../design-system/spacing';

const styles = StyleSheet.create({
  content: {
    ...column,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
});

function ScrollBody({ ref, style, children }) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}

ScrollBody.propTypes = {
  ref: PropTypes.shape({}),
  style: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
  children: PropTypes.node.isRequired,
};

export default ScrollBody;
