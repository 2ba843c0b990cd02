/** The container of an `.osm.pbf` file: a sequence of length-prefixed BlobHeader and Blob messages. */
import { unzlibSync } from 'fflate';
import { PbfReader } from 'pbf';
import { UserFacingError } from '@/utils/errors';
import { BYTES_PER_MB } from '@/utils/units';
import { CorruptExtractError, InvalidExtractError, UnsupportedExtractError } from './errors';

const LENGTH_PREFIX_BYTES = 4;
/** The format's own limits. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * BYTES_PER_MB;

const BLOB_HEADER_FIELD = { type: 1, dataSize: 3 };
const BLOB_FIELD = { raw: 1, rawSize: 2, zlibData: 3 };
const REQUIRED_FEATURES_FIELD = 4;
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

const ADLER_MODULUS = 65_521;
/** The most bytes after which both Adler-32 sums are still below 2³¹. */
const ADLER_BATCH_BYTES = 3800;

export interface ExtractSource {
  sizeBytes: number;
  readBytes(range: { offset: number; length: number }): Promise<Uint8Array>;
}

interface BlobHeader {
  type: string;
  dataOffset: number;
  dataSize: number;
}

interface FileBlock {
  /** A decompressed PrimitiveBlock message. */
  bytes: Uint8Array;
  nextOffset: number;
}

/** Runs `decode` and reports a failure of the protobuf or zlib decoder as a damaged file. */
export function decodeOrThrow<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    throw error instanceof UserFacingError ? error : new CorruptExtractError({ cause: error });
  }
}

function readUint32BigEndian(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(offset);
}

function calculateAdler32(bytes: Uint8Array): number {
  let low = 1;
  let high = 0;
  for (let start = 0; start < bytes.length; start += ADLER_BATCH_BYTES) {
    const end = Math.min(bytes.length, start + ADLER_BATCH_BYTES);
    for (let index = start; index < end; index++) {
      low += bytes[index];
      high += low;
    }
    low %= ADLER_MODULUS;
    high %= ADLER_MODULUS;
  }
  return high * 0x10000 + low;
}

/** fflate skips zlib's checksum, without which a flipped bit could silently move thousands of nodes. */
function inflateVerified(zlibData: Uint8Array, rawSize: number): Uint8Array {
  if (rawSize > MAX_BLOCK_BYTES) throw new CorruptExtractError();
  const bytes = unzlibSync(zlibData, { out: new Uint8Array(rawSize) });
  const checksum = readUint32BigEndian(zlibData, zlibData.length - 4);
  if (calculateAdler32(bytes) !== checksum) throw new CorruptExtractError();
  return bytes;
}

function decodeBlob(blob: Uint8Array): Uint8Array {
  const reader = new PbfReader(blob);
  let rawSize = 0;
  let zlibData: Uint8Array | undefined;
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === BLOB_FIELD.raw) return reader.readBytes();
    if (field === BLOB_FIELD.rawSize) rawSize = reader.readVarint();
    if (field === BLOB_FIELD.zlibData) zlibData = reader.readBytes();
  }
  if (!zlibData) throw new UnsupportedExtractError();
  return inflateVerified(zlibData, rawSize);
}

async function readExactly(source: ExtractSource, offset: number, length: number): Promise<Uint8Array> {
  const bytes = await source.readBytes({ offset, length });
  if (bytes.length < length) throw new CorruptExtractError();
  return bytes;
}

async function readBlobHeader(source: ExtractSource, offset: number): Promise<BlobHeader> {
  const headerSize = readUint32BigEndian(await readExactly(source, offset, LENGTH_PREFIX_BYTES), 0);
  if (headerSize === 0 || headerSize > MAX_HEADER_BYTES) throw new CorruptExtractError();
  const reader = new PbfReader(await readExactly(source, offset + LENGTH_PREFIX_BYTES, headerSize));
  const header = { type: '', dataOffset: offset + LENGTH_PREFIX_BYTES + headerSize, dataSize: 0 };
  decodeOrThrow(() => {
    for (let field = reader.nextField(); field; field = reader.nextField()) {
      if (field === BLOB_HEADER_FIELD.type) header.type = reader.readString();
      if (field === BLOB_HEADER_FIELD.dataSize) header.dataSize = reader.readVarint();
    }
  });
  if (header.dataSize === 0 || header.dataSize > MAX_BLOCK_BYTES) throw new CorruptExtractError();
  return header;
}

async function readBlob(source: ExtractSource, { dataOffset, dataSize }: BlobHeader): Promise<FileBlock> {
  const blob = await readExactly(source, dataOffset, dataSize);
  return { bytes: decodeOrThrow(() => decodeBlob(blob)), nextOffset: dataOffset + dataSize };
}

function assertSupportedFeatures(headerBlock: Uint8Array): void {
  const reader = new PbfReader(headerBlock);
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === REQUIRED_FEATURES_FIELD && !SUPPORTED_FEATURES.includes(reader.readString())) {
      throw new UnsupportedExtractError();
    }
  }
}

/** Validates the file's header block and returns the offset of its first data block. */
export async function readFileHeader(source: ExtractSource): Promise<number> {
  const header = await readBlobHeader(source, 0).catch((error: unknown) => {
    throw error instanceof CorruptExtractError ? new InvalidExtractError() : error;
  });
  if (header.type !== 'OSMHeader') throw new InvalidExtractError();
  const { bytes, nextOffset } = await readBlob(source, header);
  decodeOrThrow(() => assertSupportedFeatures(bytes));
  return nextOffset;
}

export async function readDataBlock(source: ExtractSource, offset: number): Promise<FileBlock> {
  const header = await readBlobHeader(source, offset);
  if (header.type !== 'OSMData') throw new CorruptExtractError();
  return readBlob(source, header);
}
