/**
 * Edits a session's outcome and note, or deletes it. Its questions take the sheet's place in the
 * same overlay, because iOS cannot reliably dismiss two stacked modals at once.
 */

import { useState } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import Button from '../../design-system/components/Button';
import Text from '../../design-system/components/Text';
import useWrite from '../../hooks/useWrite';
import { formatDateAndTime } from '../../utils/dates';
import { formatPrecise } from '../../utils/durations';
import { joinParts } from '../../utils/text';
import ScrollBody from '../frame/ScrollBody';
import Overlay from '../modals/Overlay';
import Question from '../modals/Question';
import { DISCARD_CHANGES } from '../modals/questions';
import Sheet from '../modals/Sheet';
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
  const [asked, setAsked] = useState(null);

  const writeAndClose = async (action) => {
    if (await write(action)) onClose();
  };

  const handleSave = () => writeAndClose(({ sessions }) => sessions.edit(session.id, fields));

  const handleDelete = () => setAsked({
    question: deleteQuestion(session),
    onConfirm: () => writeAndClose(({ sessions }) => sessions.remove(session.id)),
  });

  const handleClose = () => {
    if (fields.outcome === saved.outcome && fields.note === saved.note) onClose();
    else setAsked({ question: DISCARD_CHANGES, onConfirm: onClose });
  };

  const handleCancel = () => setAsked(null);

  if (asked) {
    return (
      <Overlay label={asked.question.title} onDismiss={handleCancel}>
        <Question question={asked.question} onConfirm={asked.onConfirm} onCancel={handleCancel} />
      </Overlay>
    );
  }

  return (
    <Overlay label="Edit session" onDismiss={handleClose}>
      <Sheet
        title={session.lockName}
        onClose={handleClose}
        actions={(
          <>
            <Button variant="secondary" icon="trash-outline" label="Delete session" onPress={handleDelete} />
            <Button grow label="Save" onPress={handleSave} />
          </>
        )}
      >
        <ScrollBody>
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
            onChange={(change) => setFields({ ...fields, ...change })}
          />
        </ScrollBody>
      </Sheet>
    </Overlay>
  );
}

SessionEditor.propTypes = {
  session: sessionShape.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default SessionEditor;
