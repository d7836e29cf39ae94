// Encoders for the two file formats that Bergamot reads. All numbers are little-endian.

const ALIGNMENT_BYTES = 256;
const ITEM_TYPES = { text: 0x101, float32: 0x404, quantizedInt8: 0x4101 };
const PIECE_TYPES = { normal: 1, unknown: 2, control: 3 };

export interface ModelItem {
  name: string;
  type: number;
  shape: number[];
  data: Buffer;
}

const encodeUint64 = (...values: number[]) =>
  Buffer.from(BigUint64Array.from(values, BigInt).buffer);
const encodeFloat32 = (values: number[]) => Buffer.from(Float32Array.from(values).buffer);
const getPaddingLength = (byteLength: number) =>
  Math.ceil(byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES - byteLength;
const padData = (data: Buffer) =>
  Buffer.concat([data, Buffer.alloc(getPaddingLength(data.length))]);

export function createTextItem(name: string, text: string): ModelItem {
  const data = Buffer.from(`${text}\0`);
  return { name, type: ITEM_TYPES.text, shape: [data.length], data };
}

export function createVectorItem(name: string, values: number[]): ModelItem {
  return { name, type: ITEM_TYPES.float32, shape: [1, values.length], data: encodeFloat32(values) };
}

/** `rows` must hold integers, so that a quantization multiplier of 1 is exact. */
export function createMatrixItem(name: string, rows: number[][]): ModelItem {
  const values = Int8Array.from(rows.flat());
  return {
    name,
    type: ITEM_TYPES.quantizedInt8,
    shape: [rows.length, values.length / rows.length],
    data: Buffer.concat([Buffer.from(values.buffer), encodeFloat32([1])]),
  };
}

/** Marian's binary format, version 1: headers, names, shapes, padding, then data. */
export function encodeModel(items: ModelItem[]): Buffer {
  const metadata = Buffer.concat([
    encodeUint64(1, items.length),
    ...items.map(({ name, type, shape, data }) =>
      encodeUint64(name.length + 1, type, shape.length, padData(data).length),
    ),
    ...items.map(({ name }) => Buffer.from(`${name}\0`)),
    ...items.map(({ shape }) => Buffer.from(Int32Array.from(shape).buffer)),
  ]);
  const paddingLength = getPaddingLength(metadata.length + BigUint64Array.BYTES_PER_ELEMENT);
  return Buffer.concat([
    metadata,
    encodeUint64(paddingLength),
    Buffer.alloc(paddingLength),
    ...items.map(({ data }) => padData(data)),
  ]);
}

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value & 127) | 128, ...encodeVarint(value >> 7)];
}

/** A length-delimited protobuf field. */
function encodeField(fieldNumber: number, payload: Buffer): Buffer {
  const header = Buffer.from([(fieldNumber << 3) | 2, ...encodeVarint(payload.length)]);
  return Buffer.concat([header, payload]);
}

/** A character map whose trie is empty. Without any map, SentencePiece logs a line at each load. */
function encodeNormalizer(): Buffer {
  const trieByteCount = 1024;
  const characterMap = Buffer.alloc(4 + trieByteCount + 1);
  characterMap.writeUInt32LE(trieByteCount);
  return encodeField(3, encodeField(2, characterMap));
}

function encodePiece(text: string, type: number): Buffer {
  const typeField = Buffer.from([3 << 3, type]);
  return encodeField(1, Buffer.concat([encodeField(1, Buffer.from(text)), typeField]));
}

/** A SentencePiece model with `</s>` at index 0, `<unk>` at index 1, then one piece per word. */
export function encodeVocabulary(words: string[]): Buffer {
  return Buffer.concat([
    encodePiece('</s>', PIECE_TYPES.control),
    encodePiece('<unk>', PIECE_TYPES.unknown),
    ...words.map((word) => encodePiece(`▁${word}`, PIECE_TYPES.normal)),
    encodeNormalizer(),
  ]);
}
