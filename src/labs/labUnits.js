import Big from 'big.js';

/** The analyte's unit for the nurse's setting: 'conventional' or 'si'. */
export function preferredUnit(analyte, labUnits) {
  return analyte.units.find((unit) => unit.si && labUnits === 'si') ?? analyte.units[0];
}

export function unitNamed(analyte, name) {
  return analyte.units.find((unit) => unit.name === name);
}

/** Gives the `exact` conversion, and the same `rounded` as a lab would report it. */
export function convert(value, from, to) {
  if (from.name === to.name) {
    return {exact: value, rounded: value};
  }
  const exact = Big(value)
    .minus(from.offset ?? 0)
    .times(to.factor ?? 1)
    .div(from.factor ?? 1)
    .plus(to.offset ?? 0);
  // Where two units differ only in name, as mEq/L and mmol/L do for potassium, no digit may be lost.
  const rounded = exact.eq(value) ? exact : exact.round(to.decimals);
  return {exact: exact.toNumber(), rounded: rounded.toNumber()};
}
