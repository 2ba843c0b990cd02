import { decodeXmlBytes } from './decodeXmlBytes';

const BYTE_ORDER_MARK = '\ufeff';
const createXml = (encoding: string) => `<?xml version="1.0" encoding="${encoding}"?><name>Änggården</name>`;

it.each([
  ['UTF-8', createXml('UTF-8'), (xml: string) => Buffer.from(xml)],
  ['UTF-8 with a byte order mark', createXml('UTF-8'), (xml: string) => Buffer.from(BYTE_ORDER_MARK + xml)],
  ['UTF-16LE', createXml('UTF-16'), (xml: string) => Buffer.from(BYTE_ORDER_MARK + xml, 'utf16le')],
  ['UTF-16BE', createXml('UTF-16'), (xml: string) => Buffer.from(BYTE_ORDER_MARK + xml, 'utf16le').swap16()],
  ['ISO-8859-1', createXml('ISO-8859-1'), (xml: string) => Buffer.from(xml, 'latin1')],
  ['UTF-8 without a declaration', '<name>Änggården</name>', (xml: string) => Buffer.from(xml)],
])('decodes %s', (_, xml, encodeXml) => {
  expect(decodeXmlBytes(encodeXml(xml))).toBe(xml);
});

it('ignores the charset of embedded HTML', () => {
  const xml = '<rss><meta charset="iso-8859-1"/>Änggården</rss>';

  expect(decodeXmlBytes(Buffer.from(xml))).toBe(xml);
});
