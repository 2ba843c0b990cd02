import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

const CLOSING_BRACKET_BYTE = 0x3e;

/** Decodes an XML document by its byte order mark or declaration; the default is UTF-8. */
export function decodeXmlBytes(bytes: Uint8Array): string {
  // Only the first tag is sniffed, because a `meta` element in embedded HTML would override it.
  const firstTag = bytes.subarray(0, bytes.indexOf(CLOSING_BRACKET_BYTE) + 1);
  return legacyHookDecode(bytes, getEncoding(firstTag, { defaultEncoding: 'utf-8' }));
}
