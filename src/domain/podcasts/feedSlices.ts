/** About 50 items of a typical feed, which take a few frames to parse. */
const SLICE_LENGTH = 128 * 1024;

/** Errs towards true, which only makes a slice longer. */
function mayEndInCdataOrComment(xml: string): boolean {
  return (
    xml.lastIndexOf('<![CDATA[') > xml.lastIndexOf(']]>') || xml.lastIndexOf('<!--') > xml.lastIndexOf('-->')
  );
}

function findSliceEnd(xml: string, startIndex: number, closingTag: string): number {
  for (let minLength = SLICE_LENGTH; ; minLength *= 2) {
    const tagIndex = xml.indexOf(closingTag, startIndex + minLength);
    if (tagIndex < 0) return xml.length;
    if (!mayEndInCdataOrComment(xml.slice(startIndex, tagIndex))) return tagIndex + closingTag.length;
  }
}

/** Finds the first start tag outside CDATA and comments whose name matches `namePattern`. */
export function findStartTag(xml: string, namePattern: string): { name: string; index: number } | null {
  const pattern = new RegExp(`<!\\[CDATA\\[.*?(?:\\]\\]>|$)|<!--.*?(?:-->|$)|<(${namePattern})[\\s>]`, 'gs');
  for (const match of xml.matchAll(pattern)) {
    if (match[1]) return { name: match[1], index: match.index };
  }
  return null;
}

/**
 * Cuts a feed's items into slices that each end after an item's `closingTag`. fast-xml-parser cannot pause,
 * so parsing a large feed in one call would block the JavaScript thread for seconds.
 */
export function sliceItems(xml: string, closingTag: string): string[] {
  const lastTagIndex = xml.lastIndexOf(closingTag);
  const slices: string[] = [];
  for (let startIndex = 0; startIndex < xml.length;) {
    const sliceEnd = findSliceEnd(xml, startIndex, closingTag);
    // What follows the last item stays with it.
    const endIndex = sliceEnd > lastTagIndex ? xml.length : sliceEnd;
    slices.push(xml.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return slices;
}
