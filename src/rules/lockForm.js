/**
 * A lock as its form holds it, where every typed field is a string.
 */

import * as v from 'valibot';
import { lockFields, optionalText } from './fields';

export const NEW_LOCK = {
  name: '', type: 'padlock', hasSecurityPins: false, beltTag: null, owned: true,
};

// Number() alone would also take "0x4" and "1e1".
function readDigits(typed) {
  if (typed === null) return null;
  return /^-?\d+$/.test(typed) ? Number(typed) : NaN;
}

export const lockForm = v.object({
  ...lockFields.entries,
  pinCount: v.pipe(optionalText, v.transform(readDigits), lockFields.entries.pinCount),
});

export function toFormValues(lock) {
  return {
    name: lock.name,
    maker: lock.maker ?? '',
    model: lock.model ?? '',
    type: lock.type,
    pinCount: String(lock.pinCount ?? ''),
    hasSecurityPins: lock.hasSecurityPins,
    beltTag: lock.beltTag,
    owned: lock.owned,
    notes: lock.notes ?? '',
  };
}
