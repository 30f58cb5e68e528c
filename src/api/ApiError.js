/** @typedef {import('../generated/api').components['schemas']['ErrorCode']} ServerErrorCode */

export class ApiError extends Error {
  /**
   * @param {ServerErrorCode|'timeout'|'network_error'} code Has text under `errors.<code>`.
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}
