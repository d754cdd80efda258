import { LIGHT_COLORS as colors } from '../../constants/design-tokens';

// The page template escapes this text like any value, so it holds no quote and no child combinator.
export const STATEMENT_STYLESHEET = `
  @page { margin: 36pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.text}; font: 12px/1.4 -apple-system, Roboto, Arial, sans-serif; }
  h1, p { margin: 0; }
  h1 { font-size: 20px; }
  small { display: block; color: ${colors.textSecondary}; font-size: 10.5px; font-weight: normal; }

  header { display: flex; align-items: center; padding: 20px; border-radius: 14px; }
  header { background: ${colors.header}; color: ${colors.onHeader}; }
  header svg { flex: none; margin-right: 14px; }
  header p { color: ${colors.onHeaderSecondary}; }
  .title { flex: none; }
  .holder { flex: 1; margin-left: 24px; text-align: right; overflow-wrap: anywhere; }
  .holder strong { font-size: 14px; }

  .totals { display: flex; margin: 16px -4px; }
  .totals div { flex: 1; margin: 0 4px; padding: 12px; border-radius: 10px; }
  .totals div { background: ${colors.background}; }
  .totals div:last-child { background: ${colors.primarySurface}; color: ${colors.primary}; }
  .totals strong { font-size: 16px; }

  table { width: 100%; border-collapse: collapse; }
  tr { page-break-inside: avoid; }
  th, td { padding: 8px; border-bottom: 1px solid ${colors.border}; text-align: left; }
  th { color: ${colors.textSecondary}; font-size: 10.5px; border-bottom: 2px solid ${colors.header}; }
  .amount { text-align: right; font-variant-numeric: tabular-nums; }
  .amount, .nowrap { white-space: nowrap; }
  .name { overflow-wrap: anywhere; }
  .credit { color: ${colors.success}; }
  .balance td { background: ${colors.background}; font-weight: bold; }
  .empty { padding: 28px; color: ${colors.textSecondary}; text-align: center; }
  footer { margin-top: 16px; }
`;
