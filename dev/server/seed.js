import {seedCommunity} from './sampleCommunity.js';

/** They sign in as anyone does. Their codes arrive in the dev inbox. */
export const TEST_LOGINS = [
  {email: 'nurse@example.com', role: 'rn', handle: 'test_nurse'},
  {email: 'colleague@example.com', role: 'lpn', handle: 'test_colleague'},
];

export async function seed(pool) {
  for (const {email, role, handle} of TEST_LOGINS) {
    const sql = 'INSERT INTO users (email, role, handle) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING';
    await pool.query(sql, [email, role, handle]);
  }
  await seedCommunity(pool);
}
