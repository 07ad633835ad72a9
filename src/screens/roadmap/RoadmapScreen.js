/**
 * Roadmap: the rank, the progression and the nine belts.
 */

import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';
import Screen from '../../components/frame/Screen';
import ScrollBody from '../../components/frame/ScrollBody';
import TabHeader from '../../components/frame/TabHeader';
import BeltRow from '../../components/roadmap/BeltRow';
import Cutaway from '../../components/roadmap/Cutaway';
import RankCard from '../../components/roadmap/RankCard';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import IconButton from '../../design-system/components/IconButton';
import Text from '../../design-system/components/Text';
import useQuery from '../../hooks/useQuery';

function RoadmapScreen() {
  const navigation = useNavigation();
  const {
    rank, target, percent, belts,
  } = useQuery((repository) => repository.belts.ladder(), []);

  const handleOpen = useCallback(
    (beltId) => navigation.navigate('BeltDetail', { beltId }),
    [navigation],
  );

  const handleBuild = () => {
    navigation.navigate('Submission', { beltId: (target ?? rank).id, step: 'belt' });
  };

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen header={<TabHeader title="Roadmap" action={settingsButton} />}>
      <ScrollBody>
        <RankCard rankName={rank?.name} percent={percent}>
          <Cutaway belts={belts} />
          <Text centred variant="small" tone="muted">
            {target ? `Next pin: the ${target.name.toLowerCase()} belt` : 'Every pin is set'}
          </Text>
          <Button
            variant="secondary"
            icon="document-text-outline"
            label="Build submission"
            onPress={handleBuild}
          />
        </RankCard>
        <Card divided>
          {belts.map((belt) => (
            <BeltRow key={belt.id} belt={belt} onPress={handleOpen} />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}

export default RoadmapScreen;
