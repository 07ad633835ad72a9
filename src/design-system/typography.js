/**
 * Design system: type. A weight is chosen by family, which works the same on every platform.
 */

const regular = 'Barlow-Regular';
const semiBold = 'Barlow-SemiBold';
const bold = 'Barlow-Bold';

const font = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = {
  stopwatch: font(semiBold, 88, 100),
  display: font(bold, 32, 38),
  title: font(bold, 28, 34),
  heading: font(bold, 22, 28),
  subheading: font(semiBold, 18, 24),
  body: font(regular, 16, 22),
  bodyStrong: font(semiBold, 16, 22),
  small: font(regular, 14, 19),
  smallStrong: font(semiBold, 14, 19),
  caption: font(regular, 12, 16),
  captionStrong: font(semiBold, 12, 16),
  label: { ...font(semiBold, 12, 16), letterSpacing: 0.7, textTransform: 'uppercase' },
};
