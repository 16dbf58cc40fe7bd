import {ADULT_AGE} from '../../common/age.js';
import {matchingBands} from './ageBands.js';
import {convert, unitNamed} from './labUnits.js';

/**
 * The normal `range` and the `critical` band for a patient `{age, sex, shiftType}`. Either is null when there is none.
 * No band spans the eighteenth birthday, so a known child never gets an adult's.
 */
export function limitsFor(analyte, patient) {
  const age = patient.age ?? ADULT_AGE;
  const sex = patient.age ? patient.sex : null;
  // The shift type's limits come first: magnesium is meant to run high in labor and delivery.
  const criticalBands = [...(analyte.criticalByShiftType?.[patient.shiftType] ?? []), ...analyte.critical];
  return {
    range: spanSexes(matchingBands(analyte.ranges, age, sex)),
    critical: matchingBands(criticalBands, age, sex)[0] ?? null,
  };
}

/** The catalogue key that says what `limitsFor` had to assume, or null. */
export function missingDetailNotice({age, sex}) {
  if (!age) {
    return 'labs.patient.noAge';
  }
  return sex ? null : 'labs.patient.noSex';
}

/** A band's `low` and `high` in the given unit, each `{exact, rounded}` or null. */
export function limitsIn(analyte, band, unit) {
  const bandUnit = band?.unit ? unitNamed(analyte, band.unit) : analyte.units[0];
  const [low, high] = [band?.low, band?.high].map((limit) =>
    Number.isFinite(limit) ? convert(limit, bandUnit, unit) : null,
  );
  return {low, high};
}

function spanSexes([band = null, otherSex]) {
  if (!otherSex) {
    return band;
  }
  return {
    ...band,
    sex: 'any',
    low: band.low === undefined ? undefined : Math.min(band.low, otherSex.low),
    high: band.high === undefined ? undefined : Math.max(band.high, otherSex.high),
  };
}
