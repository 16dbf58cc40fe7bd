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
