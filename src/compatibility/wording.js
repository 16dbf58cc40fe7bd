import {formatAmount} from '../../common/formatDose.js';
import {strictestLimits} from './pairTable.js';
import {strongerBags} from './strongerBags.js';
import {findYSiteDrug} from './ySiteDrugs.js';

const PER_VOLUME = {1: 'mL', 1000: 'L'};

export const LIMIT_ICON = 'less-than-or-equal';
export const VERDICT_LOOKS = {
  C: {tone: 'good', icon: 'check-bold'},
  V: {tone: 'caution', icon: 'alert-outline'},
  ND: {tone: 'caution', icon: 'help'},
  I: {tone: 'critical', icon: 'close-thick'},
};

function sentences(...parts) {
  return parts.filter(Boolean).join(' ');
}

function strongerBagsText(limits, drips, t) {
  const names = {hanging: [], unit: [], standard: []};
  strongerBags({limits, drips}).forEach(({whose, drugName}) => names[whose].push(drugName));
  return sentences(
    ...Object.entries(names).map(
      ([whose, list]) => list.length > 0 && t(`compatibility.strongerBags.${whose}`, {names: list.join(', ')}),
    ),
  );
}

function limitsText(limits, drips, t) {
  const strengths = limits.map(
    ({drug, amount, amountUnit, volumeMl}) =>
      `${findYSiteDrug(drug).name} ${formatAmount(amount, `${amountUnit}/${PER_VOLUME[volumeMl]}`)}`,
  );
  return (
    limits.length > 0 &&
    sentences(t('compatibility.limits', {limits: strengths.join(', ')}), strongerBagsText(limits, drips, t))
  );
}

/** The {tone, icon} of the worst of the findings. It is never green where her bag may be stronger than was tested. */
export function verdictLook(findings) {
  const [{result}] = findings;
  const needsBagCheck = result === 'C' && findings.some((finding) => strongerBags(finding).length > 0);
  return needsBagCheck ? {tone: 'caution', icon: LIMIT_ICON} : VERDICT_LOOKS[result];
}

export function pairName({drips: [first, second]}, t) {
  return t('compatibility.pair', {first: first.drugName, second: second.drugName});
}

export function verdictName({result, isTooStrong}, t) {
  return t(`compatibility.verdict.${isTooStrong ? 'tooStrong' : result}`);
}

/** "No data: do not run together" */
export function verdictAdvice(finding, t) {
  if (finding.result === 'C' && conditionsText(finding, t)) {
    return t('compatibility.withinLimits');
  }
  return t(`compatibility.advice.${finding.result}`, {verdict: verdictName(finding, t)});
}

/** The strengths and the diluent that a verdict was tested at, or ''. Show it wherever the verdict shows. */
export function conditionsText({limits, drips, diluent}, t) {
  return sentences(limitsText(limits, drips, t), diluent && t('compatibility.diluent', {diluent}));
}

function allCompatible(findings, t) {
  const diluents = [...new Set(findings.map((finding) => finding.diluent).filter(Boolean))];
  const drips = [...new Set(findings.flatMap((finding) => finding.drips))];
  const conditions = sentences(
    limitsText(strictestLimits(findings), drips, t),
    ...diluents.map((diluent) => t('compatibility.someInDiluent', {diluent})),
  );
  return {
    title: conditions ? t('compatibility.withinLimits') : t('compatibility.verdict.C'),
    text: sentences(`${t('compatibility.allPairs', {count: findings.length})}.`, conditions),
  };
}

/** The worst of one or more findings from `checkDrips`, as a Notice's {title, text, tone, icon}. */
export function summarize(findings, t) {
  const [worst, ...others] = findings;
  if (worst.result === 'C' && others.length > 0) {
    return {...verdictLook(findings), ...allCompatible(findings, t)};
  }
  const count = others.filter((finding) => finding.result !== 'C').length;
  return {
    ...verdictLook(findings),
    title: verdictAdvice(worst, t),
    text: sentences(
      `${pairName(worst, t)}.`,
      conditionsText(worst, t),
      count > 0 && t('compatibility.otherProblems', {count}),
    ),
  };
}
