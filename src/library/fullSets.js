// The importers write these files, and a fresh clone has neither. A require inside a try is how Metro, webpack and
// Jest are told that a file is optional.

function importedPills() {
  try {
    return require('../../json/library/full/pill.json');
  } catch {
    return null;
  }
}

function importedCodes() {
  try {
    return require('../../json/library/full/icd10.json');
  } catch {
    return null;
  }
}

export function loadFullSets() {
  return [importedPills(), importedCodes()].filter(Boolean);
}
