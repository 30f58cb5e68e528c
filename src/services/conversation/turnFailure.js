import { ApiError } from '../../api/ApiError';

/**
 * Each has text under `failure.<reason>` in every conversation language.
 * @typedef {'offline'|'timeout'|'refused'|'balance'|'connection'|'unavailable'|'noSpeech'|'rateLimited'|'storage'} FailureReason
 */

const REASONS_BY_ERROR_CODE = {
  timeout: 'timeout',
  provider_timeout: 'timeout',
  upload_timeout: 'timeout',
  network_error: 'connection',
  insufficient_balance: 'balance',
  provider_refused: 'refused',
  invalid_audio: 'refused',
  audio_too_long: 'refused',
  request_too_large: 'refused',
  no_speech: 'noSpeech',
  rate_limited: 'rateLimited',
  refund_limit_reached: 'rateLimited',
};

/** @returns {FailureReason} An error that is not the API's comes from the recording's file. */
export function getFailureReason(error) {
  if (!(error instanceof ApiError)) return 'storage';
  return REASONS_BY_ERROR_CODE[error.code] ?? 'unavailable';
}
