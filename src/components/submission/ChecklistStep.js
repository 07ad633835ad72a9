/**
 * Step 2: proof for each item, and the intro.
 */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import Text from '../../design-system/components/Text';
import EmptyChecklist from '../roadmap/EmptyChecklist';
import { requirementShape } from '../shapes';
import DraftField from './DraftField';
import ProofCard from './ProofCard';

const STATUS_LINES = { typing: 'Saving…', saved: 'Draft saved', failed: 'Draft not saved' };

function ChecklistStep({
  beltId, items, intro, autosave,
}) {
  const navigation = useNavigation();
  return (
    <>
      {items.length === 0 && (
        <EmptyChecklist
          onAddItems={() => navigation.navigate('BeltDetail', { beltId, onlyEditing: true })}
        />
      )}
      {items.map((item) => (
        <ProofCard key={item.id} item={item} onChangeLink={autosave.setProofUrl} />
      ))}
      <DraftField
        multiline
        label="Intro (optional)"
        placeholder="A few words for the reviewers"
        saved={intro}
        onChangeText={autosave.setIntro}
      />
      <Text centred variant="caption" tone={autosave.status === 'failed' ? 'danger' : 'muted'}>
        {STATUS_LINES[autosave.status] ?? 'Your draft is saved as you go'}
      </Text>
    </>
  );
}

ChecklistStep.propTypes = {
  beltId: PropTypes.string.isRequired,
  items: PropTypes.arrayOf(requirementShape).isRequired,
  intro: PropTypes.string,
  autosave: PropTypes.shape({
    status: PropTypes.oneOf(Object.keys(STATUS_LINES)),
    setIntro: PropTypes.func.isRequired,
    setProofUrl: PropTypes.func.isRequired,
  }).isRequired,
};

export default ChecklistStep;
