// A dataset is stored as parts. Part 0 is its V8 serialization, in which each typed array is
// replaced by its type and the index of the part that holds its bytes.
import { DefaultSerializer, Deserializer } from 'node:v8';
import { convertVersion1 } from './convertVersion1.js';
import type { Dataset } from './dataset.js';

export interface EncodedDataset {
  formatVersion: number;
  /** Each must fill its buffer, which the dataset's typed arrays then use without a copy. */
  parts: Uint8Array[];
}

/** The indexes of this list are stored, so it may only grow at its end. */
const ARRAY_TYPES: (new (buffer: ArrayBufferLike) => NodeJS.TypedArray)[] = [
  Uint8Array,
  Int8Array,
  Uint16Array,
  Int16Array,
  Uint32Array,
  Int32Array,
  Float32Array,
  Float64Array,
];

class DatasetSerializer extends DefaultSerializer {
  readonly arrayParts: Uint8Array[] = [];

  _writeHostObject(array: NodeJS.TypedArray): void {
    this.arrayParts.push(
      new Uint8Array(array.buffer, array.byteOffset, array.byteLength),
    );
    this.writeUint32(ARRAY_TYPES.findIndex(type => array instanceof type));
    this.writeUint32(this.arrayParts.length);
  }
}

class DatasetDeserializer extends Deserializer {
  constructor(private readonly parts: Uint8Array[]) {
    super(parts[0]);
  }

  _readHostObject(): NodeJS.TypedArray {
    const ArrayType = ARRAY_TYPES[this.readUint32()];
    return new ArrayType(this.parts[this.readUint32()].buffer);
  }
}

export function encodeDataset(dataset: Dataset): Uint8Array[] {
  const serializer = new DatasetSerializer();
  serializer.writeHeader();
  serializer.writeValue(dataset);
  return [serializer.releaseBuffer(), ...serializer.arrayParts];
}

/** Returns the dataset in the current format, whichever `formatVersion` it was stored in. */
export function decodeDataset({
  formatVersion,
  parts,
}: EncodedDataset): Dataset {
  const deserializer = new DatasetDeserializer(parts);
  deserializer.readHeader();
  const stored = deserializer.readValue();
  return formatVersion === 1 ? convertVersion1(stored) : stored;
}
