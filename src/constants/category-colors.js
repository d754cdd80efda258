/** The colour of each category of the monthly summary, by theme. */
export const CATEGORY_COLORS = {
  send: { light: '#1d4ed8', dark: '#8fb3ff' },
  merchant: { light: '#0d9488', dark: '#2dd4bf' },
  bill: { light: '#d97706', dark: '#fbbf24' },
  airtime: { light: '#9333ea', dark: '#c084fc' },
  data: { light: '#0284c7', dark: '#67e8f9' },
  purchase: { light: '#db2777', dark: '#f9a8d4' },
  bank_topup: { light: '#059669', dark: '#4ade9d' },
  loan_credit: { light: '#c2410c', dark: '#fb923c' },
  loan_repay: { light: '#4d7c0f', dark: '#a3e635' },
  reversal: { light: '#64748b', dark: '#9fb0c9' },
};
