import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { Entity } from '@pawmanac/core/entities/entity';
import {
  listTimelineRecords,
  listTreatments,
  summarizeMedicines,
  type MedicineSummary,
} from '@pawmanac/core/health/report';
import { describeSchedule } from '../../care/display';
import { formatInstant, formatNumber, joinDetails } from '../../format';
import { i18n } from '../../i18n';
import { formatRecordValue } from '../../records/display';
import { formatStartDate } from '../display';
import { buildHtml, type Html, type HtmlContent } from './html';
import type { ReportInput } from './reportInput';

const MAX_LISTED_TIMES = 6;

interface TableColumn {
  title: string;
  widthPercent: number;
}

export function renderNote(text: string | false | undefined): HtmlContent {
  return text && buildHtml`<p class="note text">${text}</p>`;
}

/** Undefined without rows. */
function renderTable(
  columns: readonly TableColumn[],
  rows: readonly (readonly HtmlContent[])[],
): Html | undefined {
  if (rows.length === 0) return undefined;
  const headings = columns.map(
    ({ title, widthPercent }) => buildHtml`<th style="width: ${widthPercent}%">${title}</th>`,
  );
  const bodyRows = rows.map(
    (cells) => buildHtml`<tr>${cells.map((cell) => buildHtml`<td class="text">${cell}</td>`)}</tr>`,
  );
  return buildHtml`<table><thead><tr>${headings}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

function formatTimes(instants: readonly string[]): string {
  const omittedCount = instants.length - MAX_LISTED_TIMES;
  return joinDetails([
    ...instants.slice(0, MAX_LISTED_TIMES).map((instant) => formatInstant(instant, 'dateTime')),
    omittedCount > 0 && i18n.t('vetReport.moreMissed', { count: omittedCount }),
  ]);
}

function renderMedicineCell({
  name,
  medicine,
  givenDoses,
  missedTimes,
  possibleDoubleTimes,
}: MedicineSummary): HtmlContent {
  const hasOtherDoses = givenDoses.some((dose) => dose !== medicine?.dose);
  return [
    buildHtml`<strong>${joinDetails([name, medicine?.dose])}</strong>`,
    renderNote(medicine?.instructions),
    renderNote(hasOtherDoses && i18n.t('vetReport.givenDoses', { doses: joinDetails(givenDoses) })),
    renderNote(
      missedTimes.length > 0 && i18n.t('vetReport.missedDoses', { times: formatTimes(missedTimes) }),
    ),
    renderNote(
      possibleDoubleTimes.length > 0 &&
        i18n.t('vetReport.possibleDoubles', { times: formatTimes(possibleDoubleTimes) }),
    ),
  ];
}

function renderScheduleCell(medicine: Entity<'medicine'>): HtmlContent {
  return [describeSchedule(medicine), renderNote(formatStartDate(medicine.startDate))];
}

export function renderMedicineTable({ diary, options, now }: ReportInput): Html | undefined {
  return renderTable(
    [
      { title: i18n.t('vetReport.columns.medicine'), widthPercent: 45 },
      { title: i18n.t('vetReport.columns.schedule'), widthPercent: 28 },
      { title: i18n.t('vetReport.columns.given'), widthPercent: 9 },
      { title: i18n.t('vetReport.columns.skipped'), widthPercent: 9 },
      { title: i18n.t('vetReport.columns.missed'), widthPercent: 9 },
    ],
    summarizeMedicines(diary, options, now).map((summary) => [
      renderMedicineCell(summary),
      summary.medicine && renderScheduleCell(summary.medicine),
      formatNumber(summary.givenCount),
      formatNumber(summary.skippedCount),
      // Without the schedule of a deleted medicine, the number of missed doses is unknown.
      summary.medicine && formatNumber(summary.missedTimes.length),
    ]),
  );
}

function renderDueDate(dueAt: number, now: number): HtmlContent {
  const date = formatInstant(dueAt, 'date');
  const isOverdue = toCalendarDate(dueAt) < toCalendarDate(now);
  return isOverdue ? buildHtml`<span class="warning">${i18n.t('vetReport.overdue', { date })}</span>` : date;
}

export function renderTreatmentTable({ diary, options, recordTypes, now }: ReportInput): Html | undefined {
  return renderTable(
    [
      { title: i18n.t('labels.date'), widthPercent: 21 },
      { title: i18n.t('records.fields.type'), widthPercent: 19 },
      { title: i18n.t('vetReport.columns.details'), widthPercent: 33 },
      { title: i18n.t('vetReport.columns.nextDue'), widthPercent: 27 },
    ],
    listTreatments(diary, options).map(({ record, nextDueAt }) => [
      formatInstant(record.at, 'date'),
      recordTypes.getType(record.typeId).name,
      record.text,
      nextDueAt === undefined ? renderNote(i18n.t('labels.notSet')) : renderDueDate(nextDueAt, now),
    ]),
  );
}

export function renderTimelineTable({ diary, options, recordTypes }: ReportInput): Html | undefined {
  return renderTable(
    [
      { title: i18n.t('labels.date'), widthPercent: 21 },
      { title: i18n.t('records.fields.type'), widthPercent: 19 },
      { title: i18n.t('vetReport.columns.details'), widthPercent: 60 },
    ],
    listTimelineRecords(diary, options).map((record) => {
      const type = recordTypes.getType(record.typeId);
      const attachmentCount = record.mediaKeys.length;
      const details = [
        joinDetails([formatRecordValue(record, type), record.text]),
        renderNote(attachmentCount > 0 && i18n.t('vetReport.attachments', { count: attachmentCount })),
      ];
      return [formatInstant(record.at, 'dateTime'), type.name, details];
    }),
  );
}
