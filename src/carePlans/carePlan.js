import {searchByName} from '../../common/searchByName.js';
import problems from '../../json/nursingProblems.json' with {type: 'json'};

export const PLAN_PARTS = ['goals', 'interventions'];

const TEXTBOOK_WORDS =
  /\b(risk for|impaired|ineffective|decreased|deficient|deficit|imbalanced|disturbed|physical|volume|clearance|pattern|tissue)\b/gi;

/** Undefined for a plan that she started from nothing. */
export function findProblem(problemId) {
  return problems.find(({id}) => id === problemId);
}

/** The problems for a search. One worded as in a textbook, such as "impaired gas exchange", is found by its subject. */
export function searchProblems(query) {
  return [...new Set([query, query.replace(TEXTBOOK_WORDS, '')].flatMap((text) => searchByName(problems, text)))];
}

export function blankPlan(problemId = null) {
  return {problemId, diagnosis: findProblem(problemId)?.name ?? '', goals: [], interventions: []};
}

export function writtenLines(lines) {
  return lines.map((line) => line.trim()).filter(Boolean);
}

export function planText(plan, t) {
  const diagnosis = plan.diagnosis.trim();
  const parts = PLAN_PARTS.map((part) => {
    const numbered = writtenLines(plan[part]).map((line, index) => `${index + 1}. ${line}`);
    return numbered.length > 0 && [t(`carePlans.${part}.title`), ...numbered].join('\n');
  });
  return [diagnosis && `${t('carePlans.diagnosis')}: ${diagnosis}`, ...parts].filter(Boolean).join('\n\n');
}
