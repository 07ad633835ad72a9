/**
 * The sample picker's checklists. They are made up, and are no community's rules.
 */

export const SAMPLE_CHECKLISTS = {
  White: {
    earnedDaysAgo: 116,
    items: [{ text: 'Get any lock open', lock: 'Clear practice lock' }],
  },
  Yellow: {
    earnedDaysAgo: 92,
    items: [{ text: 'Photograph a yellow lock, picked open', lock: 'Brass 4-pin' }],
  },
  Orange: {
    earnedDaysAgo: 51,
    items: [
      { text: 'Film an orange lock from shut to open', lock: 'Titalium' },
      { text: 'Do it one pin at a time', lock: 'Titalium' },
    ],
  },
  Green: {
    intro: 'Thanks for taking a look!',
    items: [
      {
        text: 'Single-pin pick a green lock on video',
        lock: 'American 1100',
        link: 'https://example.com/my_pick',
      },
      { text: 'Take it apart in the same shot', lock: 'American 1100' },
      { text: 'Put it back together and show the key working' },
    ],
  },
  Blue: {
    items: [
      { text: 'Pick and gut a blue lock on video' },
      { text: 'Help a newcomer to a first open' },
    ],
  },
};
