/**
 * Edits a session's outcome and note, or deletes it.
 */

import { useState } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import Text from '../../design-system/components/Text';
import useWrite from '../../hooks/useWrite';
import { formatDateAndTime } from '../../utils/dates';
import { formatPrecise } from '../../utils/durations';
import { joinParts } from '../../utils/text';
import EditSheet from '../modals/EditSheet';
import { sessionShape } from '../shapes';
import OutcomeFields from './OutcomeFields';

function deleteQuestion({ durationMs, lockName, isBest }) {
  return {
    title: 'Delete this session?',
    message: joinParts([
      `${formatPrecise(durationMs)} on ${lockName} will be removed.`,
      isBest && 'It is your best on that lock.',
      'Your badges stay.',
    ], ' '),
    confirmLabel: 'Delete',
  };
}

function SessionEditor({ session, onClose }) {
  const write = useWrite();
  const saved = { outcome: session.outcome, note: session.note ?? '' };
  const [fields, setFields] = useState(saved);

  const writeAndClose = async (action) => {
    if (await write(action)) onClose();
  };

  return (
    <EditSheet
      title={session.lockName}
      hasChanges={!isEqual(fields, saved)}
      deleteLabel="Delete session"
      deleteQuestion={deleteQuestion(session)}
      onSave={() => writeAndClose(({ sessions }) => sessions.edit(session.id, fields))}
      onDelete={() => writeAndClose(({ sessions }) => sessions.remove(session.id))}
      onClose={onClose}
    >
      <View>
        <Text tabular variant="display" tone={session.isBest ? 'accent' : 'text'}>
          {formatPrecise(session.durationMs)}
        </Text>
        <Text tone="muted">
          {joinParts([formatDateAndTime(session.startedAt), session.isBest && 'Personal best'])}
        </Text>
      </View>
      <OutcomeFields
        compact
        outcome={fields.outcome}
        note={fields.note}
        onChangeOutcome={(outcome) => setFields({ ...fields, outcome })}
        onChangeNote={(note) => setFields({ ...fields, note })}
      />
    </EditSheet>
  );
}

SessionEditor.propTypes = {
  session: sessionShape.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default SessionEditor;
