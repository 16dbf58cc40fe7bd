export const MOST_CHANGES_PER_CALL = 50;
export const MOST_BYTES_PER_CALL = 1024 * 1024;
export const RECORDS_PER_PAGE = 200;
