import type { TFunction } from 'i18next';
import type { AppConfig } from '@/constants/config';
import { getDateInTimeZone, type CalendarDate } from '@/domain/calendar';
import { formatContact } from '@/domain/contact';
import { formatCalendarDate } from '@/domain/dateFormat';
import { localeByLanguage, type Language } from '@/domain/language';
import { formatCents } from '@/domain/money';
import { formatMonthTitle } from '@/domain/statements/months';
import type { Statement, StatementEntry } from '@/domain/statements/statement';
import { calculateStatementTotals } from '@/domain/statements/totals';
import { html, type Markup } from '@/services/html';
import { statementStyles } from './statementStyles';
import {
  getClosingLabel,
  listBalanceLines,
  listIncomeLines,
  type StatementLine,
} from './statementText';

interface RenderContext {
  t: TFunction;
  language: Language;
  support: AppConfig['support'];
  /** When the server computed the statement. */
  issuedAt: Date;
  getEntryTitle: (entry: StatementEntry) => { title: string; subtitle?: string };
}

const logo = html`<svg viewBox="0 0 32 32">
  <path d="M4 18a12 12 0 0 1 24 0z" />
  <rect x="1" y="20.5" width="30" height="3" rx="1.5" />
  <rect x="8" y="26" width="16" height="3" rx="1.5" />
</svg>`;

function renderLine({ label, value }: StatementLine): Markup {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderAccount(statement: Statement, { t, language, issuedAt }: RenderContext): Markup {
  const formatDate = (date: CalendarDate): string =>
    formatCalendarDate(date, 'monthDayYear', language);
  const period = {
    startDate: formatCalendarDate(statement.startDate, 'monthDay', language),
    endDate: formatDate(statement.endDate),
  };
  const lines = [
    { label: t('statements.pdf.member'), value: statement.memberName },
    { label: t('statements.pdf.employer'), value: statement.employerName },
    { label: t('statements.pdf.period'), value: t('statements.pdf.periodDates', period) },
    {
      label: t('statements.pdf.issued'),
      value: formatDate(getDateInTimeZone(issuedAt, statement.timeZone)),
    },
  ];
  return html`<dl class="account">${lines.map(renderLine)}</dl>`;
}

function renderTotals(statement: Statement, { t, language }: RenderContext): Markup {
  const { incomeCents } = calculateStatementTotals(statement.entries);
  const incomeLines = [
    ...listIncomeLines(statement, t, language),
    { label: t('statements.incomeTotal'), value: formatCents(incomeCents, language) },
  ];
  return html`<div class="totals">
    <section>
      <h2>${t('statements.summary')}</h2>
      <dl>${listBalanceLines(statement, t, language).map(renderLine)}</dl>
    </section>
    <section>
      <h2>${t('statements.income')}</h2>
      <dl>${incomeLines.map(renderLine)}</dl>
    </section>
  </div>`;
}

function renderEntry(entry: StatementEntry, { language, getEntryTitle }: RenderContext): Markup {
  const { title, subtitle } = getEntryTitle(entry);
  const amount = formatCents(Math.abs(entry.amountCents), language);
  return html`<tr>
    <td class="muted">${formatCalendarDate(entry.date, 'monthDay', language)}</td>
    <td class="description">
      ${title} <span class="muted">${subtitle ? `· ${subtitle}` : ''}</span>
    </td>
    <td class="amount">${entry.amountCents < 0 ? amount : ''}</td>
    <td class="amount">${entry.amountCents > 0 ? amount : ''}</td>
    <td class="amount">${formatCents(entry.balanceAfterCents, language)}</td>
  </tr>`;
}

function renderBalanceRow(label: string, balanceCents: number, language: Language): Markup {
  return html`<tr class="balance">
    <td></td>
    <td colspan="3" class="description">${label}</td>
    <td class="amount">${formatCents(balanceCents, language)}</td>
  </tr>`;
}

/** The head of the table repeats on each page, so it also identifies the statement. */
function renderEntries(statement: Statement, context: RenderContext): Markup {
  const { entries, memberName, month, openingBalanceCents, closingBalanceCents } = statement;
  const { t, language } = context;
  if (entries.length === 0) return html`<p>${t('statements.noEntries')}</p>`;
  return html`<table>
    <thead>
      <tr>
        <th colspan="5" class="table-title">
          <span>${memberName} · ${formatMonthTitle(month, language)}</span>
          <h2>${t('statements.entries')}</h2>
        </th>
      </tr>
      <tr>
        <th>${t('statements.pdf.date')}</th>
        <th class="description">${t('statements.pdf.description')}</th>
        <th class="amount">${t('statements.moneyOut')}</th>
        <th class="amount">${t('statements.moneyIn')}</th>
        <th class="amount">${t('statements.pdf.balance')}</th>
      </tr>
    </thead>
    <tbody>
      ${renderBalanceRow(t('statements.openingBalance'), openingBalanceCents, language)}
      ${entries.map((entry) => renderEntry(entry, context))}
      ${renderBalanceRow(getClosingLabel(statement, t), closingBalanceCents, language)}
    </tbody>
  </table>`;
}

/** Returns a self-contained document to print on Letter pages. */
export function renderStatementHtml(statement: Statement, context: RenderContext): string {
  const { t, language, support } = context;
  const monthTitle = formatMonthTitle(statement.month, language);
  const contacts = { email: support.email, phone: formatContact(support.phone) };

  return html`<!doctype html>
    <html lang="${localeByLanguage[language]}">
      <head>
        <meta charset="utf-8" />
        <title>${t('statements.pdf.title')} · ${monthTitle}</title>
        <style>
          ${statementStyles}
        </style>
      </head>
      <body>
        <header>
          ${logo}
          <strong>${t('common.appName')}</strong>
          <div>
            <p class="muted">${t('statements.pdf.title')}</p>
            <h1>${monthTitle}</h1>
          </div>
        </header>
        ${renderAccount(statement, context)}
        ${statement.isFinal ? '' : html`<p class="notice">${t('statements.pdf.inProgress')}</p>`}
        ${renderTotals(statement, context)}
        <aside>
          ${t('statements.pdf.incomeNote')} ${t('statements.pdf.amountNote')}
          ${t('statements.pdf.contactNote', contacts)}
        </aside>
        ${renderEntries(statement, context)}
      </body>
    </html>`.source;
}
