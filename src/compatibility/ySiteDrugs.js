import infusions from '../../json/drugs.json' with {type: 'json'};
import ySite from '../../json/ySiteDrugs.json' with {type: 'json'};

function wordsOf(text) {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\d.]+/gu) ?? []
  );
}

// Spaces and hyphens are dropped, so that "solumedrol" is Solu-Medrol. A match may start at any word of a name.
function searchEntry(drug) {
  const names = [drug.name, ...drug.aliases].map(wordsOf);
  return {
    drug,
    wholeNames: names.map((words) => words.join('')),
    fromEachWord: names.flatMap((words) => words.map((_, index) => words.slice(index).join(''))),
  };
}

const DRUGS = [...infusions, ...ySite.drugs];
const SEARCH_ENTRIES = DRUGS.map(searchEntry);

export function findYSiteDrug(drugId) {
  return DRUGS.find((drug) => drug.id === drugId) ?? null;
}

/** What the label says, for a drug that may share a line with nothing. */
export function ownLineReason(drugId) {
  return ySite.ownLine[drugId] ?? null;
}

/** Drugs with a name that starts as typed, exact names first. A near miss finds nothing: it may be another drug. */
export function searchYSiteDrugs(text) {
  const query = wordsOf(text).join('');
  if (query === '') {
    return [];
  }
  const isExact = (entry) => entry.wholeNames.includes(query);
  return SEARCH_ENTRIES.filter((entry) => entry.fromEachWord.some((name) => name.startsWith(query)))
    .sort((a, b) => isExact(b) - isExact(a))
    .map((entry) => entry.drug);
}
