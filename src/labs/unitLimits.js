import {labRecordId} from '../../common/unitNumbers.js';

// The first band that matches wins, and hers starts at 18, so a known child keeps a child's.
function withHersFirst(limits, bands = []) {
  return limits ? [{...limits, from: '18y', isUnitsOwn: true}, ...bands] : bands;
}

function withRecord(analyte, {critical, laborCritical}) {
  const inLabor = analyte.criticalByShiftType?.ld;
  return {
    ...analyte,
    critical: withHersFirst(critical, analyte.critical),
    criticalByShiftType: inLabor && {ld: withHersFirst(laborCritical, inLabor)},
  };
}

/** The `analytes` by id, with her unit's critical limits. Labor and delivery's change only where she has set those. */
export function withUnitLimits(analytes, unitNumbers) {
  return Object.fromEntries(
    Object.entries(analytes).map(([id, analyte]) => {
      const record = unitNumbers[labRecordId(id)];
      return [id, record ? withRecord(analyte, record) : analyte];
    }),
  );
}
