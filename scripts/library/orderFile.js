import {blaming, textsIn} from './downloads.js';

const ORDER_FILE_NAME = /^icd10cm[-_]order[-_](?!.*addenda).*\.txt$/i;
// Fixed columns: order number, code, 1 if billable, short title, full title.
const LINE = /^(?<order>\d{5}) (?<code>[A-Z][A-Z\d]{2}[A-Z\d ]{4}) (?<billable>[01]) .{60} (?<title>\S\P{Cc}*)$/u;
const LAST_CATEGORY = 'Z99';

function readLines(text) {
  return text
    .normalize('NFKC')
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) => {
      if (line.trim() === '') {
        return [];
      }
      const fields = LINE.exec(line.trim())?.groups;
      if (!fields) {
        throw new Error(
          `line ${index + 1} is not a line of the ICD-10-CM order file. Give icd10cm_order_YEAR.txt, saved as UTF-8, or its zip.`,
        );
      }
      return {...fields, code: fields.code.trim()};
    });
}

function checkIsWhole(lines) {
  if (lines.length === 0) {
    throw new Error('it is empty.');
  }
  const gap = lines.findIndex(({order}, index) => Number(order) !== index + 1);
  if (gap !== -1) {
    throw new Error(`order number ${gap + 1} is missing or out of place. Download the file again.`);
  }
  if (!lines.some(({code}) => code.startsWith(LAST_CATEGORY))) {
    throw new Error(`it stops at ${lines.at(-1).code}, so it has been cut short. Download the file again.`);
  }
}

function toEntry({code, title}) {
  return {id: `icd10-${code}`, kind: 'icd10', code: code.replace(/^(...)(?=.)/, '$1.'), key: title, body: ''};
}

/** The billable codes, shortest title first: of two titles that hold her words, the shorter is the closer. */
function parseOrderFile(text) {
  const lines = readLines(text);
  checkIsWhole(lines);
  return lines
    .filter(({billable}) => billable === '1')
    .map(toEntry)
    .sort((a, b) => a.key.length - b.key.length);
}

export async function readOrderFile(source) {
  const files = [];
  for await (const file of textsIn(source, ORDER_FILE_NAME)) {
    files.push(file);
  }
  if (files.length !== 1) {
    throw new Error(`${source}: it holds ${files.length} files named like icd10cm_order_YEAR.txt. Give exactly one.`);
  }
  return blaming(files[0].name, () => parseOrderFile(files[0].text));
}
