import Big from 'big.js';

const SURE_ENOUGH = 0.5;
const WORTH_A_WARNING = 0.15;
const DANGEROUS = ['vt', 'vf', 'asystole', 'avb2', 'avb3'];

export function isUncertain({confidence}) {
  return confidence < SURE_ENOUGH;
}

export function isDangerous({label}) {
  return DANGEROUS.includes(label);
}

export function dangerousAlternate({alternates}) {
  return alternates.find((guess) => isDangerous(guess) && guess.confidence >= WORTH_A_WARNING) ?? null;
}

/** Rounds down, so that an uncertain result never shows as 50%. */
export function formatConfidence({confidence}) {
  const percent = Math.floor(new Big(confidence).times(100).toNumber());
  return percent === 0 ? '<1%' : `${percent}%`;
}
