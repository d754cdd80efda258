/**
 * A named refusal. `message` is for developers; the app maps `reason` to text in the user's language.
 * `details` is sent to the client, so it must hold only values that the caller may read.
 */
export class RequestError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'RequestError';
    this.reason = reason;
    this.details = details;
  }
}
