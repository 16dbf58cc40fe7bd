import {termsOf} from './terms.js';
import {buildTable} from './termTable.js';

const TABLES = ['names', 'titleWords', 'detailWords', 'looks'];
const ROWS_PER_PAGE = 8;

function buildTables(entries) {
  const terms = entries.map(termsOf);
  return Object.fromEntries(TABLES.map((table) => [table, buildTable(terms.map((ofEntry) => ofEntry[table]))]));
}

/** Searchable entries of one kind. Of two equal matches, the earlier comes first. The tables are built on first use. */
export function createCollection(kind, entries) {
  let tables;
  return {kind, size: entries.length, entryAt: (row) => entries[row], tables: () => (tables ??= buildTables(entries))};
}

/** A collection as an importer saves it: indexed already, with its entries in pages of text that are read as needed. */
export function packCollection(kind, entries) {
  const fields = Object.keys(entries[0]).filter((field) => field !== 'kind');
  const rows = entries.map((entry) => fields.map((field) => entry[field]));
  const pages = Array.from({length: Math.ceil(rows.length / ROWS_PER_PAGE)}, (_, page) =>
    JSON.stringify(rows.slice(page * ROWS_PER_PAGE, (page + 1) * ROWS_PER_PAGE)),
  );
  return {kind, size: entries.length, fields, pages, tables: buildTables(entries)};
}

export function unpackCollection({kind, size, fields, pages, tables}) {
  function entryAt(row) {
    const values = JSON.parse(pages[Math.floor(row / ROWS_PER_PAGE)])[row % ROWS_PER_PAGE];
    return {kind, ...Object.fromEntries(fields.map((field, column) => [field, values[column]]))};
  }
  return {kind, size, entryAt, tables: () => tables};
}
