import {plainText} from '../../common/plainText.js';
import {BLOCKED_EITHER_WAY} from '../friends/peopleQueries.js';

const PAGE_SIZE = 20;

const CARD_COLUMNS = `id, title, price_cents AS "priceCents", category, status,
  round(extract(epoch FROM created_at) * 1000)::float8 AS "createdAt",
  (SELECT json_build_object('id', id, 'handle', handle, 'role', role) FROM users WHERE id = seller_id) AS seller`;

const IS_HERS = `seller_id = $1 AND status <> 'removed'`;
const IS_OFFERED_TO_HER = `status = 'active' AND seller_id NOT IN (${BLOCKED_EITHER_WAY})`;

function containing(word) {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Newest first. `q` has been through `searchable`, and a listing must hold each of its words. */
export async function selectPage(database, userId, {mine, category, q = '', cursor}) {
  const values = [userId];
  const bind = (value) => `$${values.push(value)}`;
  const conditions = [
    mine ? IS_HERS : IS_OFFERED_TO_HER,
    category && `category = ${bind(category)}`,
    cursor && `position < ${bind(cursor)}`,
    ...(q.match(/\S+/g) ?? []).map((word) => `search_text LIKE ${bind(containing(word))}`),
  ];
  const {rows} = await database.query(
    `SELECT position, ${CARD_COLUMNS} FROM listings WHERE ${conditions.filter(Boolean).join(' AND ')}
     ORDER BY position DESC LIMIT ${PAGE_SIZE + 1}`,
    values,
  );
  return {
    listings: rows.slice(0, PAGE_SIZE).map(({position, ...listing}) => listing),
    nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].position : null,
  };
}

export async function selectListing(database, userId, id) {
  const {rows} = await database.query(
    `SELECT ${CARD_COLUMNS}, description, contact FROM listings
     WHERE id = $2 AND ((${IS_HERS}) OR (${IS_OFFERED_TO_HER}))`,
    [userId, id],
  );
  return rows[0];
}

/** False if the id is another's listing, or a removed one. */
export async function upsertListing(database, sellerId, {id, title, description, priceCents, category, contact, now}) {
  const searchText = plainText(`${title} ${description} ${category}`);
  const {rowCount} = await database.query(
    `INSERT INTO listings (seller_id, id, title, description, search_text, price_cents, category, contact, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE
       SET title = $3, description = $4, search_text = $5, price_cents = $6, category = $7, contact = $8
       WHERE listings.seller_id = $1 AND listings.status <> 'removed'`,
    [sellerId, id, title, description, searchText, priceCents, category, contact, new Date(now)],
  );
  return rowCount > 0;
}

export async function updateStatus(database, sellerId, id, status) {
  const {rowCount} = await database.query(`UPDATE listings SET status = $3 WHERE ${IS_HERS} AND id = $2`, [
    sellerId,
    id,
    status,
  ]);
  return rowCount > 0;
}

/** Erases what she wrote. The row stays, so that an edit still on its way can't bring the listing back. */
export async function removeListing(database, sellerId, id) {
  const {rowCount} = await database.query(
    `UPDATE listings SET status = 'removed', title = '', description = '', search_text = '', contact = ''
     WHERE ${IS_HERS} AND id = $2`,
    [sellerId, id],
  );
  return rowCount > 0;
}
