/**
 * The limits of every field, shared by the forms, the repository and the import.
 * A message follows the name of its field: "Name can't be empty".
 */

import * as v from 'valibot';
import { cleanText, countCharacters, formatCount } from '../utils/text';
import { MAX_DURATION_MS } from './stopwatch';

export const LOCK_TYPES = ['padlock', 'deadbolt', 'knob', 'cabinet', 'other'];

const text = v.pipe(v.string('must be text'), v.transform(cleanText));

export const orNull = (schema) => v.nullish(schema, null);

export const flag = v.boolean('must be true or false');

export const optionalText = orNull(
  v.pipe(
    text,
    v.transform((value) => value || null),
  ),
);

function requiredText(maxLength) {
  return v.pipe(
    text,
    v.nonEmpty("can't be empty"),
    v.check(
      (value) => countCharacters(value) <= maxLength,
      `must be ${maxLength} characters or fewer`,
    ),
  );
}

export function wholeNumber(min, max) {
  const range = `must be from ${min} to ${formatCount(max)}`;
  return v.pipe(
    v.number('must be a whole number'),
    v.integer('must be a whole number'),
    v.minValue(min, range),
    v.maxValue(max, range),
  );
}

export const oneOf = (options) => v.picklist(options, `must be one of ${options.join(', ')}`);

export const id = requiredText(64);

export const requirementText = requiredText(200);

export const lockFields = v.object({
  name: requiredText(60),
  maker: optionalText,
  model: optionalText,
  type: oneOf(LOCK_TYPES),
  pinCount: orNull(wholeNumber(1, 12)),
  hasSecurityPins: flag,
  beltTag: orNull(id),
  owned: flag,
  notes: optionalText,
});

export const sessionFields = v.object({
  lockId: id,
  durationMs: wholeNumber(0, MAX_DURATION_MS),
  outcome: oneOf(['success', 'fail']),
  note: optionalText,
});
