// SigLIP's two towers (Zhai et al., 2023) as ONNX graphs over Google's untouched safetensors file.
import { createGraph, type Graph, type Value } from "./onnxGraph.ts";
import type { Weights } from "./safetensors.ts";
import { attention, encode, exactDense, feedForward, layerNorm, WIDTH } from "./transformer.ts";

export const IMAGE_SIDE = 224;
export const TEXT_TOKENS = 64;
export const INPUT = "input";
const PATCH_SIDE = 16;

export function describeImageTower(weights: Weights): Uint8Array {
  const graph = createGraph(weights);
  const { op, weight, ints } = graph;
  const filters = "vision_model.embeddings.patch_embedding";

  const grid = op("Conv", [INPUT, weight(`${filters}.weight`), weight(`${filters}.bias`)], {
    strides: [PATCH_SIDE, PATCH_SIDE],
  });
  const patches = op("Transpose", [op("Reshape", [grid, ints(WIDTH, -1)])]);
  const encoded = encode(graph, patches, "vision_model");
  const pooled = poolByAttention(graph, layerNorm(graph, encoded, "vision_model.post_layernorm"));

  return graph.serialize(
    { value: INPUT, type: "FLOAT", shape: [1, 3, IMAGE_SIDE, IMAGE_SIDE] },
    { value: pooled, type: "FLOAT", shape: [1, WIDTH] },
  );
}

/** One learned query attends to all the patches. */
function poolByAttention(graph: Graph, patches: Value): Value {
  const { op, weight, ints } = graph;
  const head = "vision_model.head";
  // The query's, key's and value's projections are stored one above the other.
  const stacked = ["weight", "bias"].map((part) => weight(`${head}.attention.in_proj_${part}`));
  const project = (tokens: Value, place: number) => {
    const rows = [ints(place * WIDTH), ints((place + 1) * WIDTH)];
    return op("Gemm", [tokens, ...stacked.map((all) => op("Slice", [all, ...rows]))], {
      transB: 1,
    });
  };

  const probe = op("Reshape", [weight(`${head}.probe`), ints(1, WIDTH)]);
  const heads = attention(graph, project(probe, 0), project(patches, 1), project(patches, 2));
  const pooled = exactDense(graph, heads, `${head}.attention.out_proj`);
  const normed = layerNorm(graph, pooled, `${head}.layernorm`);
  return op("Add", [pooled, feedForward(graph, normed, `${head}.mlp`, exactDense)]);
}

export function describeTextTower(weights: Weights): Uint8Array {
  const graph = createGraph(weights);
  const { op, weight, ints } = graph;

  const tokens = op("Gather", [weight("text_model.embeddings.token_embedding.weight"), INPUT]);
  const last = op("Gather", [encode(graph, tokens, "text_model"), ints(TEXT_TOKENS - 1)]);
  const normed = layerNorm(graph, last, "text_model.final_layer_norm");

  return graph.serialize(
    { value: INPUT, type: "INT32", shape: [TEXT_TOKENS] },
    { value: exactDense(graph, normed, "text_model.head"), type: "FLOAT", shape: [1, WIDTH] },
  );
}
