export const RECOVERY_CODE_LENGTH = 20;

const FORMATTED_CODE_PATTERN = /\b[0-9A-Z]{4}(?:-[0-9A-Z]{4}){4}\b/;

/**
 * Reads a recovery code as people type or paste it, also from inside the shared message.
 * @param {string} input
 * @returns {string|null} The code in the server's format, or null if `input` holds no whole code.
 */
export function parseRecoveryCode(input) {
  // NFKC converts the full-width characters of Japanese and Chinese keyboards.
  const text = input.normalize('NFKC').toUpperCase();
  const symbols = (text.match(FORMATTED_CODE_PATTERN)?.[0] ?? text)
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return symbols.length === RECOVERY_CODE_LENGTH ? symbols.match(/.{4}/g).join('-') : null;
}
