import { escapeUTF8 } from 'entities/escape';

/** XML 1.0 cannot represent these characters, not even as references. */
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

/** Escapes `text` for element content or a quoted attribute value. */
export function escapeXml(text: string): string {
  return escapeUTF8(text.replace(FORBIDDEN_CHARACTERS, ''));
}
