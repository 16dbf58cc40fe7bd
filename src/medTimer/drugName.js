export const MOST_DRUG_LENGTH = 80;

export function tidyName(drugName) {
  return drugName.trim().replace(/\s+/g, ' ');
}

export function isSameDrug(name, otherName) {
  return tidyName(name).toLowerCase() === tidyName(otherName).toLowerCase();
}
