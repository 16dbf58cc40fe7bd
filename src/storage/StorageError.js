/** Stored data is there but can't be opened. The `status` says why: 'keyLost' or 'tooNew'. */
export class StorageError extends Error {
  constructor(status) {
    super(`Stored data can't be opened: ${status}`);
    this.status = status;
  }
}
