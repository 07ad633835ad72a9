/**
 * Roadmap: the rank, the progression and the nine belts.
 */

import Screen from '../../components/frame/Screen';
import ScrollBody from '../../components/frame/ScrollBody';
import TabHeader from '../../components/frame/TabHeader';
import BeltSummary from '../../components/roadmap/BeltSummary';
import RankCard from '../../components/roadmap/RankCard';
import Card from '../../design-system/components/Card';
import useQuery from '../../hooks/useQuery';

function RoadmapScreen() {
  const { rank, percent, belts } = useQuery((repository) => repository.belts.ladder(), []);
  return (
    <Screen header={<TabHeader title="Roadmap" />}>
      <ScrollBody>
        <RankCard rankName={rank?.name} percent={percent} />
        <Card>{belts.map((belt) => <BeltSummary key={belt.id} belt={belt} />)}</Card>
      </ScrollBody>
    </Screen>
  );
}

export default RoadmapScreen;
