import {isChild} from '../../common/age.js';
import {drugRecordId} from '../../common/unitNumbers.js';
import drugs from '../../json/drugs.json' with {type: 'json'};

const NO_DOSING = {
  bags: [],
  bagSource: null,
  doseUnits: ['mcg/kg/min', 'mcg/min', 'mg/h', 'units/h'],
  titrations: [],
  limit: null,
  guidance: null,
  doseSource: null,
};

export function findDrug(drugId) {
  return drugs.find((drug) => drug.id === drugId) ?? null;
}

/** The bags, doses and limit to offer at this age. A known child never gets an adult's, Penlight's or her unit's. */
export function dosingFor(drugId, age, unitNumbers = {}) {
  const drug = findDrug(drugId);
  if (!drug) {
    return NO_DOSING;
  }
  if (isChild(age)) {
    const child = drug.child ?? {...NO_DOSING, doseUnits: drug.adult.doseUnits};
    return {...child, isListed: true, isForChild: true, adultLimit: drug.adult.limit};
  }
  const {bags = [], limit} = unitNumbers[drugRecordId(drugId)] ?? {};
  return {
    ...drug.adult,
    isListed: true,
    ...(bags.length > 0 && {bags, bagSource: null, areBagsUnitsOwn: true}),
    ...(limit && {limit: {...limit, kind: 'unit'}}),
  };
}

/** The {start, step, max} that are known in this very unit. Her unit's maximum comes before a source's. */
export function listedTitration({titrations, limit}, doseUnit) {
  const listed = titrations.find((titration) => titration.doseUnit === doseUnit);
  return {...listed, ...(limit?.kind === 'unit' && limit.doseUnit === doseUnit && {max: limit.dose})};
}

/** Drugs by generic, brand or ward name. Names that start with the text lead, then recent drugs. */
export function searchDrugs(text, recentIds = []) {
  const query = tidy(text);
  const recentRank = (drug) => (recentIds.includes(drug.id) ? recentIds.indexOf(drug.id) : recentIds.length);
  return drugs
    .filter((drug) => namesOf(drug).some((name) => name.includes(query)))
    .sort((a, b) => matchRank(a, query) - matchRank(b, query) || recentRank(a) - recentRank(b));
}

export function isListedName(text) {
  return drugs.some((drug) => namesOf(drug).includes(tidy(text)));
}

// "epi" must offer EPINEPHrine before norepinephrine, and "ni" niCARdipine before Nimbex, however recent those are.
function matchRank(drug, query) {
  if (drug.id.startsWith(query)) {
    return 0;
  }
  return namesOf(drug).some((name) => name.startsWith(query)) ? 1 : 2;
}

function namesOf(drug) {
  return [drug.name, ...drug.aliases].map((name) => name.toLowerCase());
}

function tidy(text) {
  return text.trim().toLowerCase().replace(/\s+/g, ' ');
}
