/**
 * The top of a pushed screen: Back, a centred title and an optional action.
 */

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import IconButton from '../../design-system/components/IconButton';
import Text from '../../design-system/components/Text';
import { column, row, spacing } from '../../design-system/spacing';

const styles = StyleSheet.create({
  header: {
    ...column,
    ...row,
    minHeight: 64,
    padding: spacing.xs,
    paddingTop: spacing.md,
  },
  start: { minWidth: 64, alignItems: 'flex-start' },
  end: { minWidth: 64, alignItems: 'flex-end' },
});

function BackHeader({ title, action }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.start}>
        <IconButton icon="chevron-back" label="Go back" onPress={() => navigation.goBack()} />
      </View>
      <Text
        grow
        centred
        role="heading"
        aria-level={1}
        variant="subheading"
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      <View style={styles.end}>{action}</View>
    </View>
  );
}

BackHeader.propTypes = {
  title: PropTypes.string.isRequired,
  action: PropTypes.node,
};

export default BackHeader;
