import { PRINT_COLORS } from '@/constants/printColors';
import { buildHtml } from './html';

const { text, muted, heading, border, green, red } = PRINT_COLORS;

export const REPORT_STYLE_SHEET = buildHtml`<style>
  @page { margin: 14mm; }
  * { box-sizing: border-box; margin: 0; }
  body { font: 10pt/1.4 -apple-system, Roboto, 'Segoe UI', sans-serif; color: ${text}; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt; padding-bottom: 8pt; border-bottom: 2pt solid ${green}; }
  header .dates { flex: none; text-align: right; }
  h1 { font-size: 22pt; line-height: 1.2; color: ${heading}; }
  h2 { margin: 16pt 0 4pt; font-size: 12pt; color: ${green}; break-after: avoid; }
  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6pt 12pt; margin-top: 10pt; }
  dt, th, .overline { font-size: 7.5pt; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; color: ${muted}; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 4pt 10pt 4pt 0; border-bottom: 0.5pt solid ${border}; text-align: left; vertical-align: top; }
  th { white-space: nowrap; }
  section { orphans: 1; widows: 1; }
  tr, figure { break-inside: avoid; }
  dd, .text { white-space: pre-wrap; }
  figure { display: inline-block; width: 50%; padding: 4pt 12pt 8pt 0; vertical-align: top; }
  svg { display: block; width: 100%; font-size: 9px; }
  footer { margin-top: 16pt; }
  .note { font-size: 8.5pt; color: ${muted}; }
  .warning { font-weight: 700; color: ${red}; }
</style>`;
