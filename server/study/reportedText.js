import {Refusal} from '../http/Refusal.js';

/** What a report is about, taken from our own copy, so that a report can carry nothing that she typed. */
export function reportedText(result, questionIndex) {
  if (result?.explanation && questionIndex === undefined) {
    return result.explanation;
  }
  const reported = result?.questions?.[questionIndex];
  if (!reported) {
    throw new Refusal(400, 'badRequest', 'Report a finished explanation, or one question of a finished quiz.');
  }
  const {question, choices, correctIndex, rationale} = reported;
  const marked = choices.map((choice, index) => `${index === correctIndex ? 'Right' : 'Wrong'}: ${choice}`);
  return [question, ...marked, rationale].join('\n');
}
