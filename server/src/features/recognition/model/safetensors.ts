import { createReadStream } from "node:fs";
import { buffer, json } from "node:stream/consumers";
import { z } from "zod";

const SIZE_BYTES = 8;

const tensorSchema = z.object({
  dtype: z.literal("F32"),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});

export type Weights = {
  path: string;
  /** Where in the file a tensor's bytes lie. */
  locate(name: string): { shape: number[]; offset: number; length: number };
};

/** Reads only the index of a safetensors file: eight bytes of size, then that much JSON. */
export async function indexWeights(path: string): Promise<Weights> {
  const size = await buffer(createReadStream(path, { end: SIZE_BYTES - 1 }));
  const dataStart = SIZE_BYTES + Number(size.readBigUInt64LE());
  const index = z
    .record(z.string(), z.unknown())
    .parse(await json(createReadStream(path, { start: SIZE_BYTES, end: dataStart - 1 })));

  return {
    path,
    locate(name) {
      const {
        shape,
        data_offsets: [start, end],
      } = tensorSchema.parse(index[name]);
      return { shape, offset: dataStart + start, length: end - start };
    },
  };
}
