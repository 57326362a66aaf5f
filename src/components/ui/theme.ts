export const colors = {
  ground: '#171513',
  panel: '#24211d',
  raised: '#353029',
  line: '#4d463c',
  text: '#f1e9da',
  muted: '#b3a893',
  accent: '#f5a83c',
  onAccent: '#1d1404',
  good: '#7fdc8b',
  bad: '#ff8a78',
  /** Behind controls that lie over the view. */
  glass: 'rgba(23, 21, 19, 0.72)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  series: ['#f5a83c', '#72c7e8', '#7fdc8b', '#f08fc0', '#f1e9da', '#b9a0ff'],
} as const;

/** Each is a file's name and its PostScript name, which Android and iOS respectively go by. */
export const fonts = {
  regular: 'Jost-Regular',
  bold: 'Jost-SemiBold',
  mono: 'DMMono-Medium',
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = 4;
export const TOUCH_PT = 44;
export const CONTENT_MAX_WIDTH_PT = 720;
