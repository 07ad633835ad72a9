/**
 * A made-up picker's locks. `fromDay` is how many days ago each arrived, `seconds` is a typical
 * open then and now, and `odds` is the percentage of attempts that open it.
 */

export const SAMPLE_LOCKS = [
  {
    lock: { name: 'Clear practice lock', pinCount: 6 },
    belt: 'White',
    practice: { fromDay: 120, seconds: [95, 14], odds: 92 },
  },
  {
    lock: {
      name: 'Brass 4-pin',
      maker: 'Master Lock',
      model: '140',
      pinCount: 4,
      hasSecurityPins: true,
    },
    belt: 'Yellow',
    practice: { fromDay: 104, seconds: [170, 22], odds: 85 },
  },
  {
    lock: {
      name: 'Spare deadbolt',
      maker: 'Kwikset',
      model: '660',
      pinCount: 5,
      type: 'deadbolt',
    },
    belt: 'Yellow',
    practice: { fromDay: 12, seconds: [300, 240], odds: 0 },
  },
  {
    lock: {
      name: 'Titalium',
      maker: 'ABUS',
      model: '64TI/50',
      pinCount: 5,
      owned: false,
      notes: 'On loan from the Thursday meetup.',
    },
    belt: 'Orange',
    practice: { fromDay: 70, seconds: [260, 50], odds: 72 },
  },
  {
    lock: {
      name: 'American 1100',
      maker: 'American Lock',
      model: 'A1100',
      pinCount: 5,
      hasSecurityPins: true,
      notes: 'Top of the keyway, light tension. Binds 4, 2, 5, 1, 3.',
    },
    belt: 'Green',
    practice: { fromDay: 40, seconds: [330, 85], odds: 65 },
  },
  {
    lock: {
      name: 'Blue lockout',
      maker: 'ABUS',
      model: '72/40',
      pinCount: 6,
      hasSecurityPins: true,
    },
    belt: 'Green',
    practice: { fromDay: 9, seconds: [420, 400], odds: 0 },
  },
  {
    lock: {
      name: 'Gamma',
      maker: 'Burg Wächter',
      model: '700/55',
      pinCount: 6,
      hasSecurityPins: true,
    },
    belt: 'Blue',
  },
];

export const SAMPLE_NOTES = {
  success: ['Felt every set', 'Lighter tension helped', 'Short hook', 'In hand, no vice'],
  fail: ['Overset pin 3', 'Stuck in a false set', 'Too much tension', 'Hands got tired'],
};
