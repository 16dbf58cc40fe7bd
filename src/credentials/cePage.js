import {safeHtml} from '../../common/html.js';
import {formatDate} from '../../common/time.js';
import {CE_COLUMNS} from './ceCsv.js';
import {currentCycle, cycleProgress, oldestFirst, totalHours} from './ceHours.js';
import {soonestFirst} from './expiry.js';
import {credentialName, cycleDates, hoursText} from './wording.js';

const STYLE = safeHtml`
  @page { margin: 0.5in; }
  body { font: 11pt Helvetica, Arial, sans-serif; }
  h2 { margin: 24pt 0 0; font-size: 14pt; }
  h3 { margin: 14pt 0 0; font-size: 11pt; }
  h2, h3 { break-after: avoid; }
  table { width: 100%; margin-top: 6pt; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt; border-bottom: 0.5pt solid gray; text-align: left; overflow-wrap: break-word; }
  tr > :first-child { width: 16%; }
  tr > :last-child { width: 16%; text-align: right; }
  .blank { margin-top: 24pt; border-bottom: 0.5pt solid black; }`;

function courseTable(entries, t) {
  const headings = CE_COLUMNS.map((column) => safeHtml`<th>${t(`credentials.form.${column}`)}</th>`);
  const rows = oldestFirst(entries).map(
    ({date, title, provider, hours}) =>
      safeHtml`<tr><td>${formatDate(date)}</td><td>${title}</td><td>${provider}</td><td>${hours}</td></tr>`,
  );
  const total = safeHtml`<tr><th colspan="3">${t('credentials.page.total')}</th><th>${totalHours(entries)}</th></tr>`;
  return safeHtml`<table><thead><tr>${headings}</tr></thead><tbody>${rows}${total}</tbody></table>`;
}

function cyclesOf(license) {
  return [...license.pastCycles, currentCycle(license)].reverse();
}

function cycleSection(cycle, allEntries, t) {
  const {entries, hours} = cycleProgress(cycle, allEntries);
  const table = entries.length > 0 ? courseTable(entries, t) : '';
  return safeHtml`<h3>${cycleDates(cycle, t)}: ${hoursText(hours, cycle, t)}</h3>${table}`;
}

function licenseSection(license, entries, t) {
  const {numberSuffix, expiresOn} = license;
  const facts = [
    numberSuffix && t('credentials.numberEnds', {numberSuffix}),
    t('credentials.expiry', {date: formatDate(expiresOn)}),
  ];
  return safeHtml`<h2>${credentialName(license, t)}</h2>
    <div>${facts.filter(Boolean).join(' · ')}</div>
    ${cyclesOf(license).map((cycle) => cycleSection(cycle, entries, t))}`;
}

function coursesOutsideCycles({licenses, entries}, t) {
  const counted = new Set(licenses.flatMap(cyclesOf).flatMap((cycle) => cycleProgress(cycle, entries).entries));
  const others = entries.filter((entry) => !counted.has(entry));
  const title = licenses.length > 0 ? t('credentials.page.earlierCourses') : t('credentials.page.courses');
  return others.length > 0 ? safeHtml`<h2>${title}</h2>${courseTable(others, t)}` : '';
}

/** The CE log as a page for an auditor: each license's courses by cycle, with lines for her name and signature. */
export function cePage({licenses, entries, today}, t) {
  return safeHtml`<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${t('credentials.page.title')}</title><style>${STYLE}</style></head>
      <body>
        <h1>${t('credentials.page.title')}</h1>
        <p>${t('credentials.page.asOf', {date: formatDate(today)})}</p>
        <p class="blank">${t('credentials.page.name')}</p>
        ${soonestFirst(licenses).map((license) => licenseSection(license, entries, t))}
        ${coursesOutsideCycles({licenses, entries}, t)}
        <p class="blank">${t('credentials.page.signature')}</p>
      </body>
    </html>`.markup;
}
