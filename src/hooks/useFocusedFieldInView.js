import { useRef } from 'react';
import { spacing } from '../design-system/spacing';

/**
 * Handlers for the ScrollView in `scroller`. When the keyboard makes it shorter, they scroll the
 * focused field, and the place for its error, back into view.
 */
export default function useFocusedFieldInView(scroller) {
  const field = useRef(null);

  function reveal() {
    const content = scroller.current?.getInnerViewRef();
    if (!field.current || !content?.contains(field.current)) return;

    const { top, bottom } = scroller.current.getNativeScrollRef().getBoundingClientRect();
    const covered = field.current.getBoundingClientRect().bottom + spacing.xl - bottom;
    const scrolled = top - content.getBoundingClientRect().top;
    if (covered > 0) scroller.current.scrollTo({ y: scrolled + covered, animated: false });
  }

  return {
    onFocus: ({ target }) => { field.current = target; },
    onBlur: () => { field.current = null; },
    onLayout: reveal,
  };
}
