/**
 * What is typed into the Submission Builder: a belt's intro, and its items' proof links.
 */

import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { optionalText } from '../rules/fields';

function introOf(db, beltId) {
  return db.value('SELECT intro FROM SubmissionDraft WHERE beltId = ?', [beltId]);
}

/** Saves only what is given. `proofUrls` goes by requirement id. */
function save(db, beltId, { intro = introOf(db, beltId), proofUrls = {} }) {
  db.run(`
    INSERT INTO SubmissionDraft (id, beltId, intro, updatedAt) VALUES (?, ?, ?, ?)
    ON CONFLICT (beltId) DO UPDATE SET intro = excluded.intro, updatedAt = excluded.updatedAt
  `, [uuid.v4(), beltId, v.parse(optionalText, intro), db.now()]);

  Object.entries(proofUrls).forEach(([id, typed]) => {
    db.run('UPDATE Requirement SET proofUrl = ? WHERE id = ?', [v.parse(optionalText, typed), id]);
  });
}

export const reads = { introOf };

export const writes = { save };
