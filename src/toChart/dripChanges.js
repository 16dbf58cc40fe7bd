import {formatAmount, formatRate} from '../../common/formatDose.js';
import {bagLabel} from '../calculators/bagLabel.js';

/**
 * What has been done to a patient's drips, oldest first. Each is {id, at, kind, dripId, drip}, where `kind` is
 * 'started', 'changed' or 'stopped'. A change also has the drip as it `was`.
 */
export function dripChanges(slot) {
  return slot.dripChanges ?? [];
}

export function lastChangeOf(drip, slot) {
  return dripChanges(slot).findLast(({dripId}) => dripId === drip.id);
}

/** "0.1 mcg/kg/min (30 mL/h)" */
export function describeSetting({dose, doseUnit, rateMlHr}, t) {
  return t('drips.setting', {dose: formatAmount(dose, doseUnit), rate: formatRate(rateMlHr)});
}

export function describeDripChange({kind, drip, was = drip}, t) {
  const bag = bagLabel(drip.bag, t);
  return t(`drips.changes.${bag === bagLabel(was.bag, t) ? kind : 'newBag'}`, {
    drug: drip.drugName,
    now: describeSetting(drip, t),
    was: describeSetting(was, t),
    bag,
  });
}
