/**
 * The current rank and the overall progression.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Card from '../../design-system/components/Card';
import Text from '../../design-system/components/Text';

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  end: { alignItems: 'flex-end' },
});

function RankCard({ rankName = 'Unranked', percent, children }) {
  return (
    <Card>
      <View style={styles.figures}>
        <View accessible role="group" aria-label={`Current rank: ${rankName}`}>
          <Text variant="label" tone="muted">Current rank</Text>
          <Text variant="display" maxFontSizeMultiplier={1.3}>{rankName}</Text>
        </View>
        <View accessible role="group" aria-label={`Progression: ${percent}%`} style={styles.end}>
          <Text variant="label" tone="muted">Progression</Text>
          <Text variant="display" tone="accent" maxFontSizeMultiplier={1.3}>{`${percent}%`}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

RankCard.propTypes = {
  rankName: PropTypes.string,
  percent: PropTypes.number.isRequired,
  children: PropTypes.node,
};

export default RankCard;
