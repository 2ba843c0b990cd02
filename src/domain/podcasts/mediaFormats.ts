/** How much of a file `detectAudioExtension` and `detectImageExtension` need. */
export const FILE_HEADER_RANGE = { offset: 0, length: 256 };

const AUDIO_EXTENSION = /\.(mp3|m4a|m4b|aac|ogg|oga|opus|wav|flac|aiff?)(?:$|[?&])/i;
const AUDIO_MIME_TYPE = /audio|mp3|m4a|application\/ogg/i;

/** Patterns of a file's first bytes, by extension. The first match wins. */
const AUDIO_SIGNATURES = {
  aac: /^\xff[\xf0\xf1\xf8\xf9]/,
  mp3: /^(?:ID3|\xff[\xe2-\xfd])/,
  m4a: /^.{4}ftyp/s,
  ogg: /^OggS/,
  wav: /^RIFF.{4}WAVE/s,
  flac: /^fLaC/,
};
const IMAGE_SIGNATURES = { jpg: /^\xff\xd8\xff/, png: /^\x89PNG/, gif: /^GIF8/, webp: /^RIFF.{4}WEBP/s };

/** Control characters that binary data has and HTML, JSON or plain text has not. */
const BINARY_BYTE = /[\x00-\x08\x0e-\x1f]/;

/** Hosts misspell or omit the MIME type, so an audio extension in `url` also counts. */
export function isAudioEnclosure(mimeType: string, url: string): boolean {
  return AUDIO_MIME_TYPE.test(mimeType) || AUDIO_EXTENSION.test(url);
}

function findExtension(signatures: Record<string, RegExp>, header: string): string | null {
  return Object.keys(signatures).find((extension) => signatures[extension].test(header)) ?? null;
}

/**
 * Returns the extension that a stored audio file needs, because iOS selects the decoder by it, or null
 * when the content is not audio. Binary content without a signature, such as an MP3 that starts with
 * padding, takes the extension of `sourceName`.
 */
export function detectAudioExtension(headerBytes: Uint8Array, sourceName: string): string | null {
  const header = String.fromCharCode(...headerBytes);
  const sourceExtension = AUDIO_EXTENSION.exec(sourceName)?.[1].toLowerCase() ?? null;
  return findExtension(AUDIO_SIGNATURES, header) ?? (BINARY_BYTE.test(header) ? sourceExtension : null);
}

export function detectImageExtension(headerBytes: Uint8Array): string | null {
  return findExtension(IMAGE_SIGNATURES, String.fromCharCode(...headerBytes));
}
