import { lightColors } from '@/constants/colors';
import { PDF_MARGIN_POINTS } from '@/services/device/fileSharing';
import type { Markup } from '@/services/html';

const FONT_FAMILY = `-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif`;

export const statementStyles: Markup = {
  source: `
    @page {
      size: letter;
      margin: ${PDF_MARGIN_POINTS}pt;
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        color: ${lightColors.mutedText};
        font: 8pt ${FONT_FAMILY};
      }
    }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
    body { color: ${lightColors.text}; font: 9.5pt/1.4 ${FONT_FAMILY}; overflow-wrap: anywhere; }
    h1 { font-size: 15pt; letter-spacing: -0.02em; line-height: 1.2; }
    h2 { color: ${lightColors.text}; font-size: 11pt; margin-bottom: 6pt; }
    dt, th, aside, .muted { color: ${lightColors.mutedText}; }

    header {
      align-items: center;
      border-bottom: 2.5pt solid ${lightColors.accent};
      display: flex;
      padding-bottom: 14pt;
    }
    header svg { fill: ${lightColors.logo}; margin-right: 7pt; width: 26pt; }
    header strong { flex: 1; font-size: 22pt; letter-spacing: -0.04em; }
    header div { text-align: right; }

    .account { display: flex; justify-content: space-between; margin: 16pt 0 18pt; }
    .account div { max-width: 32%; }
    .account div + div { flex-shrink: 0; padding-left: 12pt; }
    .account dt { font-size: 8pt; }
    .account dd { font-weight: 600; }
    .notice {
      border-left: 2.5pt solid ${lightColors.accent};
      margin-bottom: 18pt;
      padding-left: 8pt;
    }

    .totals { display: flex; }
    .totals section {
      border: 1px solid ${lightColors.border};
      border-radius: 10pt;
      display: flex;
      flex: 1;
      flex-direction: column;
      padding: 12pt 14pt 9pt;
    }
    .totals section + section {
      background: ${lightColors.accentTint};
      border-color: transparent;
      margin-left: 12pt;
    }
    .totals dl { display: flex; flex: 1; flex-direction: column; }
    .totals div { display: flex; justify-content: space-between; padding-bottom: 5pt; }
    .totals div:last-child {
      border-top: 1px solid;
      font-weight: 700;
      margin-top: auto;
      padding-top: 6pt;
    }
    .totals div:last-child dt { color: inherit; }
    aside { font-size: 7.5pt; margin: 10pt 0 20pt; }

    table { border-spacing: 0; font-size: 9pt; width: 100%; }
    tr { page-break-inside: avoid; }
    th, td { padding: 4.5pt 0; text-align: left; vertical-align: top; white-space: nowrap; }
    th { border-bottom: 1px solid ${lightColors.text}; font-size: 8pt; font-weight: 600; }
    td { border-bottom: 1px solid ${lightColors.border}; }
    .balance { font-weight: 700; }
    .description { padding-left: 16pt; white-space: normal; width: 100%; }
    .amount { font-variant-numeric: tabular-nums; padding-left: 22pt; text-align: right; }
    .table-title { border: 0; padding: 0; }
    .table-title span { float: right; font-weight: 400; padding-top: 3pt; }
  `,
};
