/** The shields drawn for teams. Each is legible under CREST_TEXT_COLOR, in both themes. */
export const CREST_COLORS = [
  '#2563eb',
  '#c2410c',
  '#047857',
  '#7c3aed',
  '#be123c',
  '#0e7490',
  '#a16207',
  '#a21caf',
];
export const CREST_TEXT_COLOR = '#ffffff';
