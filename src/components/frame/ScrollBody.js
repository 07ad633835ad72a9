/**
 * A scrolling column of content. With the keyboard up, the focused field stays in view and the
 * first tap on a control works.
 */

import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { column, spacing } from '../../design-system/spacing';
import useFocusedFieldInView from '../../hooks/useFocusedFieldInView';

const styles = StyleSheet.create({
  content: {
    ...column, flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm,
  },
});

function ScrollBody({ ref, style, children }) {
  const ownRef = useRef(null);
  const scroller = ref ?? ownRef;
  const { onFocus, onBlur, onLayout } = useFocusedFieldInView(scroller);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onFocus={onFocus}
      onBlur={onBlur}
      onLayout={onLayout}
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
