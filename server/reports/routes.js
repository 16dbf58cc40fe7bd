import {Router} from 'express';
import {reportSchema} from '../../common/community/report.js';
import {DAY_MS} from '../../common/time.js';
import {requireUser} from '../auth/requireUser.js';
import {selectPerson} from '../friends/peopleQueries.js';
import {noSuchPerson, yourself} from '../friends/refusals.js';
import {jsonBody} from '../http/body.js';
import {limitByUser} from '../http/rateLimit.js';
import {noSuchListing} from '../listings/noSuchListing.js';
import {selectListing} from '../listings/queries.js';
import {insertReport} from './queries.js';

const REPORT_LIMIT = {name: 'report', max: 20, windowMs: DAY_MS};

async function findListing(pool, {reporterId, subjectId}) {
  const listing = await selectListing(pool, reporterId, subjectId);
  if (!listing) {
    throw noSuchListing();
  }
  const {seller, title, description, contact} = listing;
  return {authorId: seller.id, content: [title, description, contact].filter(Boolean).join('\n')};
}

async function findHandle(pool, {subjectId}) {
  const person = await selectPerson(pool, subjectId);
  if (!person?.handle) {
    throw noSuchPerson();
  }
  return {authorId: person.id, content: person.handle};
}

const FINDERS = {listing: findListing, handle: findHandle};

export function reportsRoutes(services) {
  const {pool, clock} = services;

  async function takeReport({userId, body}, response) {
    const report = {...body, reporterId: userId, now: clock.now()};
    const subject = await FINDERS[report.kind](pool, report);
    if (subject.authorId === userId) {
      throw yourself('report');
    }
    await insertReport(pool, {...report, ...subject});
    response.status(204).end();
  }

  return Router().post(
    '/reports',
    requireUser(services),
    jsonBody(reportSchema),
    limitByUser(services, REPORT_LIMIT),
    takeReport,
  );
}
