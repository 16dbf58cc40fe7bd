/** Expired rows are already ignored. This keeps them from piling up, and from outliving a deleted account for long. */
export async function sweepExpired({pool, clock}) {
  const now = new Date(clock.now());
  await pool.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await pool.query('DELETE FROM passkey_challenges WHERE expires_at <= $1', [now]);
  await pool.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}
