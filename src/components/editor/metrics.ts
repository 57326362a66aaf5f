import { PixelRatio, Platform, type TextStyle } from 'react-native';
import { fonts } from '../ui/theme';

const FONT_PT = 13;
const LINE_PT = 20;
/** DM Mono's advance, as a share of its size. */
const ADVANCE = 0.6;
const TAB_COLUMNS = 8;

/** The grid that the input, the coloured text and the line numbers all sit on. */
export function metricsFor(fontScale: number) {
  const linePt = PixelRatio.roundToNearestPixel(LINE_PT * fontScale);
  const font: TextStyle = {
    fontFamily: fonts.mono,
    fontSize: FONT_PT * fontScale,
    // Android rounds a line's height up to whole pixels, so an error in the last bit would add one.
    lineHeight: Platform.OS === 'android' ? linePt - 0.001 : linePt,
    fontVariant: ['no-common-ligatures', 'no-contextual'],
    includeFontPadding: false,
  };
  return { linePt, columnPt: FONT_PT * fontScale * ADVANCE, font };
}
export type Metrics = ReturnType<typeof metricsFor>;

/** At least as many columns as the text takes: beyond ASCII, a character may be twice as wide. */
export const columnsOf = (text: string): number =>
  /[^ -~]/.test(text)
    ? text.replace(/\t/g, ' '.repeat(TAB_COLUMNS)).replace(/[^ -~]/g, '  ').length
    : text.length;
