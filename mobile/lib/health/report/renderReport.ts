import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { findLatestWeighing } from '@pawmanac/core/health/measurements';
import { formatCalendarDate, formatInstant, joinDetails } from '../../format';
import { i18n } from '../../i18n';
import { formatPetAge } from '../../pets/display';
import { formatMeasure } from '../display';
import { getIdentityFacts, type Fact } from '../petFacts';
import { renderChartFigure } from './chartFigure';
import { buildHtml, type Html, type HtmlContent } from './html';
import { listReportCharts } from './reportCharts';
import type { ReportInput } from './reportInput';
import { renderMedicineTable, renderNote, renderTimelineTable, renderTreatmentTable } from './reportTables';
import { REPORT_STYLE_SHEET } from './styleSheet';

function appendDate(value: string, date: string | null): string {
  return joinDetails([value, date && formatCalendarDate(date)]);
}

function listPetFacts({ diary: { pet, measurements }, units, now }: ReportInput): Fact[] {
  const { species, breed, sex, birthDate, neutered, chipNo } = getIdentityFacts(pet);
  const weighing = findLatestWeighing(measurements);
  const facts = [
    species,
    breed,
    sex,
    { ...birthDate, value: joinDetails([birthDate.value, formatPetAge(pet, toCalendarDate(now))]) },
    { ...neutered, value: appendDate(neutered.value, pet.neuterDate) },
    {
      label: i18n.t('vetReport.latestWeight'),
      value: weighing ? appendDate(formatMeasure('weightKg', weighing.weightKg, units), weighing.date) : '',
    },
    {
      label: i18n.t('pets.fields.status'),
      value: appendDate(i18n.t(`pets.statuses.${pet.status}`), pet.deathDate),
    },
    chipNo,
    { label: i18n.t('pets.fields.vetContact'), value: pet.vetContact },
  ];
  return facts.filter(({ value }) => value !== '');
}

function renderSection(title: string, content: HtmlContent, emptyMessage: string): Html {
  return buildHtml`<section><h2>${title}</h2>${content || renderNote(emptyMessage)}</section>`;
}

export function getReportTitle({ diary, options }: ReportInput): string {
  return `${diary.pet.name} ${i18n.t('vetReport.title')} ${options.endDate}`;
}

/** A self-contained HTML document: it loads nothing, so it prints offline. */
export function renderReport(input: ReportInput): string {
  const {
    diary: { pet },
    options,
    now,
  } = input;
  const facts = listPetFacts(input).map(
    ({ label, value }) => buildHtml`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  const allergies = pet.allergies && buildHtml`<p class="warning text">${pet.allergies}</p>`;
  const figures = listReportCharts(input).map(renderChartFigure);
  const period = i18n.t('vetReport.dateRange', {
    start: formatCalendarDate(options.startDate),
    end: formatCalendarDate(options.endDate),
  });
  const noneRecorded = i18n.t('vetReport.noneRecorded');
  const noneInPeriod = i18n.t('vetReport.noneInPeriod');

  return buildHtml`<!doctype html>
<html lang="${i18n.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${getReportTitle(input)}</title>
    ${REPORT_STYLE_SHEET}
  </head>
  <body>
    <header>
      <div>
        <p class="overline">${i18n.t('vetReport.title')}</p>
        <h1>${pet.name}</h1>
      </div>
      <div class="dates">
        <strong>${period}</strong>
        ${renderNote(i18n.t('vetReport.created', { date: formatInstant(now, 'date') }))}
      </div>
    </header>
    <dl>${facts}</dl>
    ${renderSection(i18n.t('pets.fields.allergies'), allergies, noneRecorded)}
    ${renderSection(i18n.t('vetReport.medicines'), renderMedicineTable(input), noneInPeriod)}
    ${renderSection(i18n.t('vetReport.preventiveCare'), renderTreatmentTable(input), noneRecorded)}
    ${renderSection(i18n.t('vetReport.charts'), figures.length > 0 && figures, noneInPeriod)}
    ${renderSection(i18n.t('vetReport.timeline'), renderTimelineTable(input), noneInPeriod)}
    <footer>${renderNote(i18n.t('vetReport.disclaimer'))}</footer>
  </body>
</html>`.markup;
}
