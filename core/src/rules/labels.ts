// Crockford's base 32: nothing that reads as something else on a worn label.
export const LABEL_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const LABEL_CODE_LENGTH = 10;

const WHOLE_CODE = new RegExp(`^[${LABEL_ALPHABET}]{${LABEL_CODE_LENGTH}}$`);

/** The code in scanned or typed text, whatever its case, spacing and look-alike letters. */
export function labelCodeIn(text: string): string | null {
  const code = text
    .toUpperCase()
    .replace(/[\s\p{Dash}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
  return WHOLE_CODE.test(code) ? code : null;
}

export const printedCodeOf = (code: string): string => `${code.slice(0, 5)}-${code.slice(5)}`;
