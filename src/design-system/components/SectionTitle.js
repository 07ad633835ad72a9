/**
 * The small heading above a group of cards or rows.
 */

import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { spacing } from '../spacing';
import Text from './Text';

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
  inList: { marginTop: spacing.lg, marginBottom: spacing.sm },
});

function SectionTitle({ title, inList = false }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone="muted"
      style={inList ? styles.inList : styles.title}
    >
      {title}
    </Text>
  );
}

SectionTitle.propTypes = {
  title: PropTypes.string.isRequired,
  inList: PropTypes.bool,
};

export default SectionTitle;
