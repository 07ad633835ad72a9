/**
 * Chooses the belt that a lock is ranked at, or none.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import Icon from '../../design-system/components/Icon';
import Text from '../../design-system/components/Text';
import Touchable from '../../design-system/components/Touchable';
import { radius, spacing } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';
import useQuery from '../../hooks/useQuery';
import BeltDot from './BeltDot';

const NO_BELT = { id: null, name: 'None' };
const SWATCH_SIZE = 24;

const useStyles = makeStyles((colors) => ({
  field: { gap: spacing.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    minWidth: '20%',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    padding: 6,
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));

function BeltTagField({ value = null, onChange }) {
  const styles = useStyles();
  const belts = useQuery((repository) => repository.belts.list(), []);
  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted">Belt tag</Text>
      <View role="radiogroup" aria-label="Belt tag" style={styles.swatches}>
        {[NO_BELT, ...belts].map(({ id, name, colorHex }) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={id === value}
            onPress={() => onChange(id)}
            style={[styles.swatch, id === value && styles.chosen]}
          >
            {colorHex
              ? <BeltDot color={colorHex} size={SWATCH_SIZE} />
              : <Icon name="ban-outline" size={SWATCH_SIZE} tone="outline" />}
            <Text variant="captionStrong" tone={id === value ? 'accent' : 'muted'}>{name}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

BeltTagField.propTypes = {
  value: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};

export default BeltTagField;
