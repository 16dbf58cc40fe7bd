import {safeHtml} from '../../../common/html.js';
import pickLists from '../../../json/pickLists.json' with {type: 'json'};
import {rowsBySection} from '../rows/rows.js';

// A longer pick-list is quicker to write than to search.
const MOST_BOXES = 8;
const TABLE_LINES = {drip: 3, lab: 3, dose: 3};

const STYLE = safeHtml`
  @page { margin: 0.5in; }
  * { box-sizing: border-box; }
  body { margin: 0; font: 7.5pt/1.15 Helvetica, Arial, sans-serif; overflow-wrap: break-word; }
  h1 { margin: 0 0 4pt; font-size: 12pt; }
  h2 { margin: 4pt 0 1pt; font-size: 9pt; break-after: avoid; }
  section { display: flex; flex-wrap: wrap; border: solid gray; border-width: 0.5pt 0 0 0.5pt; }
  section > div, th, td { padding: 1pt 3pt; border: solid gray; border-width: 0 0.5pt 0.5pt 0; text-align: left; }
  section > div { flex: 1 1 33%; min-width: 0; min-height: 26pt; }
  section > * { break-inside: avoid; }
  b { display: block; }
  table { width: 100%; border-spacing: 0; table-layout: fixed; font: inherit; }
  td { height: 14pt; }
  span { display: inline-block; max-width: 100%; margin: 1pt 4pt 0 0; }
  i { display: inline-block; width: 6pt; height: 6pt; margin-right: 2pt; border: 0.5pt solid black; }`;

function box(label, options = []) {
  return safeHtml`<div><b>${label}</b>${options.map((option) => safeHtml`<span><i></i>${option}</span>`)}</div>`;
}

function table(kind, label, t) {
  const columns = [label, ...t(`brainSheet.blank.columns.${kind}`, {returnObjects: true})];
  const line = safeHtml`<tr>${columns.map(() => safeHtml`<td></td>`)}</tr>`;
  const headings = columns.map((column) => safeHtml`<th>${column}</th>`);
  return safeHtml`<table><tr>${headings}</tr>${Array(TABLE_LINES[kind]).fill(line)}</table>`;
}

function blankRow(row, t) {
  if (row.kind in TABLE_LINES) {
    return table(row.kind, row.label, t);
  }
  const options = row.options ?? pickLists[row.pickList] ?? [];
  return box(row.label, options.length <= MOST_BOXES ? options : []);
}

/** A template as a page to fill in by hand, for one patient. */
export function blankPage({name, rows}, t) {
  const sections = rowsBySection(rows).map(
    (group) => safeHtml`<h2>${t(`brainSheet.sections.${group.section}`)}</h2>
      <section>${group.rows.map((row) => blankRow(row, t))}</section>`,
  );
  return safeHtml`<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${name}</title><style>${STYLE}</style></head>
      <body>
        <h1>${name}</h1>
        <section>${t('brainSheet.blank.who', {returnObjects: true}).map((label) => box(label))}</section>
        ${sections}
        <h2>${t('medTimer.doses_other')}</h2>
        <section>${table('dose', t('medTimer.form.time'), t)}</section>
      </body>
    </html>`.markup;
}
