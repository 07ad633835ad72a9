/**
 * The three changes that cannot be undone: what each one asks, does and says.
 */

import { countOf, joinParts } from '../../utils/text';
import { ATTEMPT_GOES_TOO } from '../modals/questions';

function inWords(counts) {
  const parts = [
    countOf(counts.locks, 'lock'),
    countOf(counts.sessions, 'session'),
    counts.items > 0 && countOf(counts.items, 'checklist item'),
    counts.belts > 0 && countOf(counts.belts, 'earned belt'),
    counts.badges > 0 && countOf(counts.badges, 'badge'),
  ].filter(Boolean);
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

function countsOf(backup) {
  return {
    locks: backup.locks.length,
    sessions: backup.sessions.length,
    items: backup.requirements.length,
    belts: backup.belts.filter((belt) => belt.earnedAt).length,
    badges: backup.badges.filter((badge) => badge.unlockedAt).length,
  };
}

const paragraphs = (...parts) => joinParts(parts, '\n\n');

export function replaceAll({ counts, hasAttempt }, backup) {
  return {
    question: {
      title: 'Replace all data?',
      message: paragraphs(
        `The file has ${inWords(countsOf(backup))}.`,
        `They will replace the ${inWords(counts)} on this phone.`,
        hasAttempt && ATTEMPT_GOES_TOO,
      ),
      confirmLabel: 'Replace',
    },
    apply: ({ everything }) => everything.replace(backup),
    step: 'Replacing your data…',
    done: 'Data imported',
  };
}

export function resetLadder({ counts }) {
  return {
    question: {
      title: 'Reset the belt ladder?',
      message: paragraphs(
        `This clears ${countOf(counts.items, 'checklist item')}, ${countOf(
          counts.belts,
          'earned belt',
        )} and your drafts.`,
        'Locks, sessions and badges stay.',
      ),
      confirmLabel: 'Reset',
    },
    apply: ({ belts }) => belts.reset(),
    step: 'Resetting…',
    done: 'Belt ladder reset',
  };
}

export function eraseAll({ counts, hasAttempt }, files) {
  return {
    question: {
      title: 'Erase all data?',
      message: paragraphs(
        `This removes ${inWords(counts)}. Only an export can bring them back.`,
        hasAttempt && ATTEMPT_GOES_TOO,
      ),
      confirmLabel: 'Erase',
    },
    async apply({ everything }) {
      await files.clearExports();
      return everything.erase();
    },
    step: 'Erasing…',
    done: 'All data erased',
  };
}
