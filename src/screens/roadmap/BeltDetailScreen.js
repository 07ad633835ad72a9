/**
 * Belt Detail: a belt's checklist, and earning the belt. The Submission Builder opens it with
 * `onlyEditing` to have items added, and gets the user back on Done.
 */

import { useState } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import BackHeader from '../../components/frame/BackHeader';
import Screen from '../../components/frame/Screen';
import ScrollBody from '../../components/frame/ScrollBody';
import BeltSummary from '../../components/roadmap/BeltSummary';
import ChecklistEditor from '../../components/roadmap/ChecklistEditor';
import ChecklistItem from '../../components/roadmap/ChecklistItem';
import EarnAction from '../../components/roadmap/EarnAction';
import EmptyChecklist from '../../components/roadmap/EmptyChecklist';
import { useShieldAfter } from '../../context/TapShieldContext';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import SectionTitle from '../../design-system/components/SectionTitle';
import Text from '../../design-system/components/Text';
import useQuery from '../../hooks/useQuery';
import { earnedDay, itemsLeftMessage } from '../../rules/ladder';
import { formatDay } from '../../utils/dates';

function BeltDetailScreen() {
  const navigation = useNavigation();
  const { beltId, onlyEditing = false } = useRoute().params;
  const { belts } = useQuery((repository) => repository.belts.ladder(), []);
  const items = useQuery(({ requirements }) => requirements.list(beltId), [beltId]);
  const [isEditing, setIsEditing] = useState(false);
  useShieldAfter(isEditing);
  const belt = belts.find(({ id }) => id === beltId);

  if (onlyEditing) return <ChecklistEditor belt={belt} items={items} />;
  if (isEditing) {
    return <ChecklistEditor belt={belt} items={items} onDone={() => setIsEditing(false)} />;
  }

  const itemsLeft = belt.earnedAt ? null : itemsLeftMessage(belt);
  const handleEdit = () => setIsEditing(true);
  const handleBuild = () => navigation.navigate('Submission', { beltId, step: 'checklist' });

  return (
    <Screen
      header={(
        <BackHeader
          title={`${belt.name} belt`}
          action={<Button variant="link" label="Edit" onPress={handleEdit} />}
        />
      )}
      actions={(
        <>
          <Button grow variant="secondary" label="Build submission" onPress={handleBuild} />
          <EarnAction belts={belts} belt={belt} />
        </>
      )}
    >
      <ScrollBody>
        <Card>
          <BeltSummary belt={belt} />
          {belt.earnedAt && (
            <Text centred variant="smallStrong" tone="success">
              {`Earned on ${formatDay(earnedDay(belt))}`}
            </Text>
          )}
        </Card>
        {items.length === 0 ? (
          <EmptyChecklist onAddItems={handleEdit} />
        ) : (
          <>
            <SectionTitle title="Checklist" />
            <Card divided>
              {items.map((item) => (
                <ChecklistItem key={item.id} item={item} />
              ))}
            </Card>
          </>
        )}
        {itemsLeft && (
          <Text centred variant="small" tone="muted">
            {itemsLeft}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}

export default BeltDetailScreen;
