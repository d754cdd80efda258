// The scanner is dark in both themes. The mask keeps white text legible over a white scene.
export const SCANNER_COLORS = { background: '#0b0f1a', mask: 'rgba(5, 8, 16, 0.62)' };
