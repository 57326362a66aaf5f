/** Paint that only the cockpit uses. */
export const cockpitColors = {
  glareshield: '#0e0d0c',
  face: '#0a0908',
  bezel: '#453e35',
  sky: '#3d7fae',
  earth: '#5b3b22',
  greenArc: '#3fa652',
  yellowArc: '#e3c23a',
  redLine: '#e5432f',
  blueLine: '#4da3f0',
  hud: '#5dff8a',
  /** Around the HUD's strokes, which fog and a day sky would otherwise wash out. */
  hudOutline: 'rgba(0, 22, 6, 0.62)',
} as const;
