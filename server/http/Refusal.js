/** Thrown to answer `{error: code, message, ...details}` with this status. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function notSignedIn() {
  return new Refusal(401, 'notSignedIn', 'Sign in to do this.');
}

export function databaseDown() {
  return new Refusal(503, 'databaseDown', "The server can't reach its database. Try again in a moment.");
}
