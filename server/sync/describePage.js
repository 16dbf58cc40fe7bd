import {RECORDS_PER_PAGE} from '../../common/sync/limits.js';

/**
 * The reply to GET /sync. `knownCursor` is the last revision up to her `cursor` that the account remembers giving.
 * The two differ only after a restore from backup, and `lostAfter` then asks the phone to send back what was lost.
 */
export function describePage({records, cursor, knownCursor}) {
  return {
    records,
    cursor: records.at(-1)?.revision ?? knownCursor,
    hasMore: records.length === RECORDS_PER_PAGE,
    ...(knownCursor < cursor && {lostAfter: knownCursor}),
  };
}
