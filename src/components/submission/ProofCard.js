/**
 * An item in the builder: its tick, lock, proof session and link.
 */

import { memo, useState } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import Card from '../../design-system/components/Card';
import SelectField from '../../design-system/components/SelectField';
import { spacing } from '../../design-system/spacing';
import { formatDate } from '../../utils/dates';
import { formatPrecise } from '../../utils/durations';
import ItemCheckbox from '../roadmap/ItemCheckbox';
import ItemLockPicker from '../roadmap/ItemLockPicker';
import { requirementShape } from '../shapes';
import DraftField from './DraftField';
import ProofSessionPicker from './ProofSessionPicker';

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
});

function ProofCard({ item, onChangeLink }) {
  const [picking, setPicking] = useState(null);
  const { lock, session } = item;
  const handleClose = () => setPicking(null);

  return (
    <Card style={styles.card}>
      <ItemCheckbox item={item} />
      <SelectField
        icon="lock-closed-outline"
        label={`Lock for ${item.text}`}
        value={lock?.name}
        placeholder="Choose a lock"
        onPress={() => setPicking('lock')}
      />
      <SelectField
        icon="stopwatch-outline"
        label={`Session for ${item.text}`}
        value={session && `${formatPrecise(session.durationMs)} · ${formatDate(session.startedAt)}`}
        placeholder={lock ? 'Attach a session' : 'Session needs a lock'}
        disabled={!lock}
        onPress={() => setPicking('session')}
      />
      <DraftField
        labelHidden
        icon="link-outline"
        label={`Photo or video link for ${item.text}`}
        placeholder="Photo or video link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        saved={item.proofUrl}
        onChangeText={(url) => onChangeLink(item.id, url)}
      />
      {picking === 'lock' && <ItemLockPicker item={item} onClose={handleClose} />}
      {picking === 'session' && <ProofSessionPicker item={item} onClose={handleClose} />}
    </Card>
  );
}

ProofCard.propTypes = {
  item: requirementShape.isRequired,
  onChangeLink: PropTypes.func.isRequired,
};

export default memo(ProofCard, isEqual);
