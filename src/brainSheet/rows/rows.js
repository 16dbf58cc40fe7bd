import {moveItem} from '../../../common/lists.js';
import {MOST_LABEL_LENGTH, MOST_OPTIONS, MOST_ROWS, SECTIONS} from '../../../common/templateLimits.js';

/** Other tools read the weight, labs and drips, so a row that holds any can't be taken out of sight. */
export function holdsSharedData(slot, row) {
  return Boolean({weight: slot.weightKg, lab: slot.labs.length, drip: slot.drips.length}[row.kind]);
}

/** The sections that have rows, in the order of report. */
export function rowsBySection(rows) {
  return SECTIONS.map((section) => ({section, rows: rows.filter((row) => row.section === section)})).filter(
    (group) => group.rows.length > 0,
  );
}

function inSectionOrder(rows) {
  return rowsBySection(rows).flatMap((group) => group.rows);
}

export function removeRow(rows, key) {
  return rows.filter((row) => row.key !== key);
}

export function insertRow(rows, row, index) {
  return inSectionOrder(removeRow(rows, row.key).toSpliced(index, 0, row));
}

/** A row keeps its place unless it is new to its section, where it goes last. */
export function placeRow(rows, row) {
  const index = rows.findIndex(({key, section}) => key === row.key && section === row.section);
  return insertRow(rows, row, index === -1 ? rows.length : index);
}

/** Moves a row one place up (-1) or down (1). At the edge of its section, it crosses into the next. */
export function moveRow(rows, key, step) {
  const index = rows.findIndex((row) => row.key === key);
  const neighbor = rows[index + step];
  if (!neighbor) {
    return rows;
  }
  if (neighbor.section === rows[index].section) {
    return moveItem(rows, index, index + step);
  }
  return rows.toSpliced(index, 1, {...rows[index], section: neighbor.section});
}

function splitOptions(text) {
  return [...new Set(text.split(/[,;\n]/).map((option) => option.trim()))].filter(Boolean);
}

/** Turns what she typed about a row into {row}, or into an {error} about one `field`. */
export function readRow({optionsText, ...typed}, rows) {
  const row = {...typed, label: typed.label.trim()};
  const others = removeRow(rows, row.key);
  if (others.length >= MOST_ROWS) {
    return {field: 'label', error: 'brainSheet.rows.tooMany', most: MOST_ROWS};
  }
  if (row.label === '') {
    return {field: 'label', error: 'brainSheet.rows.needsName'};
  }
  if (others.some(({label}) => label.toLowerCase() === row.label.toLowerCase())) {
    return {field: 'label', error: 'brainSheet.rows.nameTaken'};
  }
  if (row.kind !== 'pick' || row.pickList) {
    return {row};
  }

  const options = splitOptions(optionsText);
  if (options.length < 2 || options.length > MOST_OPTIONS || options.some(({length}) => length > MOST_LABEL_LENGTH)) {
    return {field: 'optionsText', error: 'brainSheet.rows.badOptions', most: MOST_OPTIONS, length: MOST_LABEL_LENGTH};
  }
  return {row: {...row, options}};
}
