import {randomUUID} from 'node:crypto';
import {DAY_MS} from '../../common/time.js';
import {upsertListing} from '../../server/listings/queries.js';

const SELLERS = [
  {
    handle: 'sample_nights',
    role: 'rn',
    listings: [
      {title: 'Clogs, size 8, worn twice', priceCents: 4500, category: 'shoes', description: 'Black, non-slip soles.'},
      {title: 'Cardiology stethoscope', priceCents: 12000, category: 'gear', description: 'With spare ear tips.'},
    ],
  },
  {
    handle: 'sample_student',
    role: 'studentRn',
    listings: [
      {title: 'Pharmacology flash cards', priceCents: 0, category: 'books', description: 'A few are highlighted.'},
      {title: 'NCLEX-RN review book', priceCents: 1850, category: 'books', description: 'No writing inside.'},
    ],
  },
  {
    handle: 'sample_float',
    role: 'cna',
    listings: [
      {
        title: 'Three navy scrub sets, medium',
        priceCents: 3600,
        category: 'scrubs',
        description: 'My unit changed colors.',
      },
    ],
  },
];

/** Each seller and her listings are added once, so what a developer removes stays removed. */
export async function seedCommunity(pool) {
  for (const [index, {handle, role, listings}] of SELLERS.entries()) {
    const email = `${handle}@example.com`;
    const now = Date.now() - (SELLERS.length - index) * DAY_MS;
    const {rows} = await pool.query(
      'INSERT INTO users (email, role, handle) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING id',
      [email, role, handle],
    );
    for (const listing of rows.length > 0 ? listings : []) {
      await upsertListing(pool, rows[0].id, {...listing, id: randomUUID(), contact: email, now});
    }
  }
}
