/**
 * The post as a forum will show it. Addresses look like links, and open nothing.
 */

/* eslint-disable react/no-array-index-key -- a post's parts have no identity, and no state */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Text from '../../design-system/components/Text';
import { spacing } from '../../design-system/spacing';

const VARIANTS = {
  title: 'heading', heading: 'subheading', list: 'body', paragraph: 'body',
};

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
});

function renderSpan({ text, isAddress }, index) {
  return isAddress ? <Text key={index} tone="accent">{text}</Text> : text;
}

function PostView({ post }) {
  return post.map(({ kind, lines }, blockIndex) => (
    <View key={blockIndex} style={styles.block}>
      {lines.map((spans, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {kind === 'list' && <Text aria-hidden>•</Text>}
          <Text grow variant={VARIANTS[kind]}>{spans.map(renderSpan)}</Text>
        </View>
      ))}
    </View>
  ));
}

PostView.propTypes = {
  post: PropTypes.arrayOf(PropTypes.shape({
    kind: PropTypes.oneOf(Object.keys(VARIANTS)).isRequired,
  })).isRequired,
};

export default PostView;
