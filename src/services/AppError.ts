/** An expected failure. The app shows its translation of `code`; `message` is technical English. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
