import abbr from '../../json/library/abbr.json' with {type: 'json'};
import audit from '../../json/library/audit.json' with {type: 'json'};
import icd10 from '../../json/library/icd10.json' with {type: 'json'};
import jargon from '../../json/library/jargon.json' with {type: 'json'};
import pill from '../../json/library/pill.json' with {type: 'json'};
import range from '../../json/library/range.json' with {type: 'json'};
import {BUNDLED_ANALYTES} from '../labs/analytes.js';

// It holds no number, so the Library and Labs can't disagree.
function labEntry({id, name, short, aliases}) {
  return {id: `range-lab-${id}`, kind: 'range', key: name, body: '', aliases: [short, ...aliases], analyteId: id};
}

/** The entries that every build has, by kind. Equally good matches are listed in this order. */
export const ENTRIES = {
  abbr,
  jargon,
  range: [...range, ...Object.values(BUNDLED_ANALYTES).map(labEntry)],
  audit,
  icd10,
  pill,
};

export const KINDS = Object.keys(ENTRIES);
