import {formatAmount} from '../../common/formatDose.js';
import {searchByName} from '../../common/searchByName.js';
import {drugRecordId} from '../../common/unitNumbers.js';
import {bagLabel} from '../calculators/bagLabel.js';
import {searchDrugs} from '../calculators/drugs.js';
import {formatCritical} from '../labs/formatLab.js';
import {preferredUnit} from '../labs/labUnits.js';
import {adultCritical} from './criticalEntry.js';

// A listing is {id, title, detail, isHers}, with the `screen` and `params` that edit it.

/** A record that has been reset is still there, with nothing in it. */
export function hasOwnNumbers({critical, laborCritical, bags = [], limit} = {}) {
  return Boolean(critical || laborCritical || limit) || bags.length > 0;
}

export function labName({name}, inLabor, t) {
  return inLabor ? t('unitNumbers.lab.inLabor', {name}) : name;
}

function hersFirst(listings) {
  return [...listings.filter(({isHers}) => isHers), ...listings.filter(({isHers}) => !isHers)];
}

function labListing(analyte, inLabor, labUnits, t) {
  const band = adultCritical(analyte, inLabor);
  return {
    id: `${analyte.id}:${inLabor}`,
    title: labName(analyte, inLabor, t),
    detail: band ? formatCritical(analyte, band, preferredUnit(analyte, labUnits), t) : t('unitNumbers.lab.none'),
    isHers: Boolean(band?.isUnitsOwn),
    screen: 'UnitLab',
    params: {analyteId: analyte.id, inLabor},
  };
}

export function labListings(query, {analytes, labUnits}, t) {
  const all = Object.values(analytes);
  const listings = (query.trim() ? searchByName(all, query) : all).flatMap((analyte) =>
    (analyte.criticalByShiftType ? [false, true] : [false]).map((inLabor) => labListing(analyte, inLabor, labUnits, t)),
  );
  return hersFirst(listings);
}

function drugListing(drug, record, t) {
  const isHers = hasOwnNumbers(record);
  const {bags = [], limit} = isHers ? record : drug.adult;
  const maximum = limit && t('unitNumbers.drug.upTo', {limit: formatAmount(limit.dose, limit.doseUnit)});
  return {
    id: drug.id,
    title: drug.name,
    detail: [...bags.map((bag) => bagLabel(bag, t)), maximum].filter(Boolean).join(' · '),
    isHers,
    screen: 'UnitDrug',
    params: {drugId: drug.id},
  };
}

export function drugListings(query, {unitNumbers}, t) {
  return hersFirst(searchDrugs(query).map((drug) => drugListing(drug, unitNumbers[drugRecordId(drug.id)], t)));
}
