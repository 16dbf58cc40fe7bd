// Her unit's numbers are one record for each lab, {id, critical, laborCritical}, and for each drug, {id, bags, limit}.

export const MOST_BAGS = 8;

export function labRecordId(analyteId) {
  return `lab-${analyteId}`;
}

export function drugRecordId(drugId) {
  return `drug-${drugId.replaceAll(' ', '-')}`;
}
