import { readFile, realpath } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { dirname } from "node:path";
import { Tokenizer } from "@huggingface/tokenizers";
import type { Tensor } from "onnxruntime-node";
import { modelPath } from "./files.ts";
import { indexWeights } from "./safetensors.ts";
import { describeImageTower, describeTextTower, IMAGE_SIDE, INPUT, TEXT_TOKENS } from "./siglip.ts";
import { unit, type Vector } from "./vectors.ts";

const MAX_THREADS = 4;
/** It also pads. */
const END_TOKEN = 1;

/** `IMAGE_SIDE` rows of as many red, green and blue triples. */
export type Pixels = Uint8Array;

/** A picture and a text that describes it get nearby vectors, of unit length. */
export type Towers = {
  embedImage(pixels: Pixels): Promise<Vector>;
  embedText(text: string): Promise<Vector>;
};

/** Runs the model in this process, whose event loop each embedding blocks. */
export async function loadTowers(folder: string): Promise<Towers> {
  // The runtime reads this as it loads.
  process.env.ORT_DISABLE_TELEMETRY = "1";
  const runtime = await import("onnxruntime-node");
  // It refuses weights that it reaches through a link.
  const weights = await indexWeights(await realpath(modelPath(folder, "model.safetensors")));

  async function open(graph: Uint8Array): Promise<(input: Tensor) => Promise<Vector>> {
    const session = await runtime.InferenceSession.create(graph, {
      intraOpNumThreads: Math.min(availableParallelism(), MAX_THREADS),
      extra: {
        session: {
          model_external_initializers_file_folder_path: dirname(weights.path),
          // Threads that spin between steps would take the cores from the server's other work.
          intra_op: { allow_spinning: "0" },
        },
      },
    });
    return async (input) => {
      const [output] = Object.values(await session.run({ [INPUT]: input }));
      return unit(output?.data as Vector);
    };
  }

  const image = await open(describeImageTower(weights));
  const text = await open(describeTextTower(weights));
  const tokenizer = new Tokenizer(
    JSON.parse(await readFile(modelPath(folder, "tokenizer.json"), "utf8")),
    {},
  );

  return {
    embedImage: (pixels) =>
      image(new runtime.Tensor(colourPlanes(pixels), [1, 3, IMAGE_SIDE, IMAGE_SIDE])),
    embedText(words) {
      const tokens = new Int32Array(TEXT_TOKENS).fill(END_TOKEN);
      tokens.set(tokenizer.encode(words).ids.slice(0, TEXT_TOKENS - 1));
      return text(new runtime.Tensor(tokens));
    },
  };
}

/** All the reds, then the greens, then the blues, each from -1 to 1. */
function colourPlanes(pixels: Pixels): Float32Array {
  const planes = new Float32Array(pixels.length);
  pixels.forEach((level, i) => {
    planes[(i % 3) * IMAGE_SIDE ** 2 + Math.floor(i / 3)] = level / 127.5 - 1;
  });
  return planes;
}
