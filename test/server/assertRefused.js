import assert from 'node:assert/strict';

export function assertRefused({status, body}, expectedStatus, code, cause = /\w/) {
  assert.deepEqual({status, code: body.error}, {status: expectedStatus, code});
  assert.match(body.message, cause);
}
