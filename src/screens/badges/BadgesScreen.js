/**
 * Badges: all nine, locked or not.
 */

import { StyleSheet, View } from 'react-native';
import BadgeTile from '../../components/badges/BadgeTile';
import Screen from '../../components/frame/Screen';
import ScrollBody from '../../components/frame/ScrollBody';
import TabHeader from '../../components/frame/TabHeader';
import { spacing } from '../../design-system/spacing';
import useQuery from '../../hooks/useQuery';
import useToday from '../../hooks/useToday';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

function BadgesScreen() {
  const today = useToday();
  const badges = useQuery((repository) => repository.badges.list(today), [today]);
  const unlocked = badges.filter((badge) => badge.unlockedAt).length;
  return (
    <Screen
      header={<TabHeader title="Badges" subtitle={`${unlocked} of ${badges.length} unlocked`} />}
    >
      <ScrollBody>
        <View style={styles.grid}>
          {badges.map((badge) => (
            <BadgeTile key={badge.key} badge={badge} />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

export default BadgesScreen;
