import {selectStudyReports} from '../study/queries.js';
import {selectReports} from './queries.js';

/** Others' text is indented, and loses the characters that would let it move the cursor or reorder a line. */
function quote(text) {
  return text.split('\n').map((line) => `  | ${line.replace(/[\p{Cc}\p{Cf}]/gu, ' ')}`);
}

function describeReport({id, kind, about, reason, createdAt, content, note}) {
  return [
    `${id}  ${createdAt.toISOString()}`,
    `  ${kind} ${about}, reported as: ${reason}`,
    ...quote(content),
    ...(note ? ['  Note from the reporter:', ...quote(note)] : []),
  ].join('\n');
}

/** Every open report as text for a terminal, oldest first. */
export async function listReports(pool) {
  const ofPeople = await selectReports(pool);
  const ofStudy = await selectStudyReports(pool);
  const reports = [
    ...ofPeople.map((report) => ({...report, about: `of ${report.author ?? 'an account with no handle'}`})),
    ...ofStudy.map((report) => ({
      ...report,
      kind: 'AI output',
      about: `for the role ${report.role}`,
      content: `Topic: ${report.topic}\n${report.content}`,
    })),
  ];
  return (
    reports
      .sort((a, b) => a.createdAt - b.createdAt)
      .map(describeReport)
      .join('\n\n') || 'No open reports.'
  );
}
