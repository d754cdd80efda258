/** The slides of the promotions carousel, by pass category. They are dark in both themes. */
export const PROMOTION_COLORS = {
  internet: { background: '#064e3b', highlight: '#6ee7b7', ring: 'rgba(110, 231, 183, 0.22)' },
  mixed: { background: '#4c1d95', highlight: '#ddd6fe', ring: 'rgba(196, 181, 253, 0.22)' },
  roaming: { background: '#7c2d12', highlight: '#fed7aa', ring: 'rgba(253, 186, 116, 0.22)' },
  unlimited: { background: '#831843', highlight: '#fbcfe8', ring: 'rgba(249, 168, 212, 0.22)' },
};

/** The series of the consumption chart, by usage type. */
export const LIGHT_USAGE_COLORS = {
  pass: '#1d4ed8',
  call: '#0d9488',
  sms: '#f59e0b',
  vas: '#9333ea',
};
export const DARK_USAGE_COLORS = {
  pass: '#6b9bff',
  call: '#2dd4bf',
  sms: '#fbbf24',
  vas: '#d8a4fe',
};
