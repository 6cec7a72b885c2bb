/** Why a photo could not be taken, read or found. `describeError` has words for its `code`. */
export default class PhotoError extends Error {
  constructor(code, cause) {
    super(code, { cause });
    this.code = code;
    this.body = { code };
  }
}
