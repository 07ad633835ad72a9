/**
 * A lock's belt, and whether it is owned and opened.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Tag from '../../design-system/components/Tag';
import { spacing } from '../../design-system/spacing';
import { lockShape } from '../shapes';
import BeltDot from './BeltDot';

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 6,
  },
});

function LockTags({ lock, detailed = false }) {
  return (
    <View style={styles.tags}>
      {lock.beltName && <Tag label={lock.beltName}><BeltDot color={lock.beltColor} /></Tag>}
      {detailed && lock.hasSecurityPins && <Tag label="Security pins" />}
      {lock.owned && <Tag label="Owned" />}
      {detailed && !lock.owned && <Tag label="Not owned" />}
      {lock.opened && <Tag label="Opened" tone="success" />}
    </View>
  );
}

LockTags.propTypes = {
  lock: lockShape.isRequired,
  detailed: PropTypes.bool,
};

export default LockTags;
