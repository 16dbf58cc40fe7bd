import {inTransaction} from '../database.js';
import {removeListing} from '../listings/queries.js';
import {deleteStudyReport} from '../study/queries.js';
import {banFromCommunity, barHandle, deleteReport, deleteReportsLike} from './queries.js';

function uphold(pool, id, act) {
  return inTransaction(pool, async (client) => {
    const report = await deleteReport(client, id);
    if (!report) {
      return false;
    }
    await act(client, report);
    return true;
  });
}

async function removeSubject(client, report) {
  if (report.kind === 'listing') {
    await removeListing(client, report.authorId, report.subjectId);
  } else {
    await barHandle(client, report.content);
  }
  await deleteReportsLike(client, report);
}

async function banAuthor(client, report) {
  await removeSubject(client, report);
  await banFromCommunity(client, report.authorId);
}

/** What the operator can do with a report. Each is false if there was no such report. */
export const VERDICTS = {
  dismiss: async (pool, id) => Boolean(await deleteReport(pool, id)) || deleteStudyReport(pool, id),
  remove: (pool, id) => uphold(pool, id, removeSubject),
  ban: (pool, id) => uphold(pool, id, banAuthor),
};
