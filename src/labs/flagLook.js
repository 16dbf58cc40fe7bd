const LOOKS = {
  normal: {tone: 'good', icon: 'check-circle-outline'},
  low: {tone: 'caution', icon: 'alert-outline'},
  high: {tone: 'caution', icon: 'alert-outline'},
  critLow: {tone: 'critical', icon: 'alert-octagon'},
  critHigh: {tone: 'critical', icon: 'alert-octagon'},
  noRange: {tone: 'muted', icon: 'help-circle-outline'},
  unclear: {tone: 'muted', icon: 'help-circle-outline'},
};

/** A flag's `label`, `tone` and `icon`. Arrows are kept for trends. */
export function flagLook(flag, analyte, t) {
  // No level of a drug is "normal".
  const word = flag === 'normal' && analyte.drugLevel ? 'inRange' : flag;
  return {...LOOKS[flag], label: t(`labs.flag.${word}`)};
}

/** Adds to a `text` about a flagged lab that the limit is her unit's, if it is. */
export function withWhoseLimit(text, {isByUnitsLimit}, t) {
  return isByUnitsLimit ? `${text} · ${t('labs.limits.unitsLimit')}` : text;
}
