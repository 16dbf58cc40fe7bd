import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {dumpTables} from '../../test/server/database.js';
import {subscriber} from '../../test/server/grantAccess.js';
import {startServerWithAi, study} from '../../test/server/serverWithAi.js';
import {deleteJobsBefore, selectStudyReports} from './queries.js';

const {server, stop} = await startServerWithAi();
beforeEach(() => server.pool.query('DELETE FROM study_reports'));
after(stop);

async function finishedLesson(kind) {
  const nurse = await subscriber(server);
  const {body} = await study(nurse, {kind});
  const path = `/study/${body.jobId}/report`;
  return {nurse, path, report: (fields) => nurse.post(path, {reason: 'wrong', ...fields})};
}

test('a report keeps the question as she saw it', async () => {
  const {report} = await finishedLesson('quiz');
  await report({question: 2});
  const [{content}] = await selectStudyReports(server.pool);
  assert.match(content, /furosemide.*Right: Potassium.*Loop diuretics/s);
});

test('a report outlives its job', async () => {
  const {report} = await finishedLesson('explanation');
  await report();
  await deleteJobsBefore(server.pool, server.clock.now() + 1);
  assert.match((await selectStudyReports(server.pool))[0].content, /fluid backs up/);
});

test('reporting twice makes one report', async () => {
  const {report} = await finishedLesson('explanation');
  await report();
  assert.equal((await report()).status, 204);
  assert.equal((await selectStudyReports(server.pool)).length, 1);
});

test('a question that isn’t in the quiz can’t be reported', async () => {
  const {report} = await finishedLesson('quiz');
  assertRefused(await report({question: 5}), 400, 'badRequest', /one question/);
});

test('she can’t report another nurse’s lesson', async () => {
  const {path} = await finishedLesson('explanation');
  const other = await subscriber(server);
  assertRefused(await other.post(path, {reason: 'wrong'}), 404, 'noSuchJob');
});

test('deleting her account deletes her jobs and reports', async () => {
  const {nurse, report} = await finishedLesson('explanation');
  await report();
  await nurse.delete('/account');
  assert.ok(!(await dumpTables(server.pool)).includes(nurse.id));
});
