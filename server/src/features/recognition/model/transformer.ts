import { TensorProto_DataType as DataType } from "onnx-buf";
import type { Graph, Value } from "./onnxGraph.ts";

export const WIDTH = 768;
const LAYERS = 12;
const HEADS = 12;
const NORM_EPSILON = 1e-6;
/** Processors without VNNI add pairs of products in 16 bits, which larger weights would overflow. */
const LARGEST_INT8_WEIGHT = 64;

/** A fully connected layer, by the name of its weights. Every input here has one row a token. */
type Dense = (graph: Graph, input: Value, name: string) => Value;

export function exactDense({ op, weight }: Graph, input: Value, name: string): Value {
  return op("Gemm", [input, weight(`${name}.weight`), weight(`${name}.bias`)], { transB: 1 });
}

/** In 8-bit integers. The runtime quantizes the weights once, as it loads the graph. */
function quantizedDense({ op, weight, ints, float }: Graph, input: Value, name: string): Value {
  const rowPeaks = (matrix: Value, keepdims: number) =>
    op("ReduceMax", [op("Abs", [matrix]), ints(1)], { keepdims });

  const weights = weight(`${name}.weight`);
  const steps = op("Div", [rowPeaks(weights, 0), float(LARGEST_INT8_WEIGHT)]);
  const integers = op("QuantizeLinear", [weights, steps], { axis: 0, output_dtype: DataType.INT8 });

  // A few tokens are far larger than the rest, and on one scale would leave them no precision.
  const peaks = rowPeaks(input, 1);
  const levelled = op("Div", [input, peaks]);
  const product = op("com.microsoft:DynamicQuantizeMatMul", [
    levelled,
    op("Transpose", [integers]),
    steps,
  ]);
  return op("Add", [op("Mul", [product, peaks]), weight(`${name}.bias`)]);
}

export function layerNorm({ op, weight }: Graph, input: Value, name: string): Value {
  return op("LayerNormalization", [input, weight(`${name}.weight`), weight(`${name}.bias`)], {
    epsilon: { float: NORM_EPSILON },
  });
}

export function attention(
  { op, ints, float }: Graph,
  query: Value,
  key: Value,
  value: Value,
): Value {
  const byHead = (tokens: Value, perm: number[]) =>
    op("Transpose", [op("Reshape", [tokens, ints(-1, HEADS, WIDTH / HEADS)])], { perm });

  const scores = op("MatMul", [byHead(query, [1, 0, 2]), byHead(key, [1, 2, 0])]);
  const shares = op("Softmax", [op("Mul", [scores, float((WIDTH / HEADS) ** -0.5)])]);
  const mixed = op("MatMul", [shares, byHead(value, [1, 0, 2])]);
  return op("Reshape", [op("Transpose", [mixed], { perm: [1, 0, 2] }), ints(-1, WIDTH)]);
}

export function feedForward(graph: Graph, input: Value, name: string, dense: Dense): Value {
  const hidden = graph.op("com.microsoft:FastGelu", [dense(graph, input, `${name}.fc1`)]);
  return dense(graph, hidden, `${name}.fc2`);
}

function encoderLayer(graph: Graph, input: Value, name: string): Value {
  const normed = layerNorm(graph, input, `${name}.layer_norm1`);
  const project = (tokens: Value, part: string) =>
    quantizedDense(graph, tokens, `${name}.self_attn.${part}_proj`);

  const heads = attention(graph, project(normed, "q"), project(normed, "k"), project(normed, "v"));
  const attended = graph.op("Add", [input, project(heads, "out")]);
  const renormed = layerNorm(graph, attended, `${name}.layer_norm2`);
  return graph.op("Add", [attended, feedForward(graph, renormed, `${name}.mlp`, quantizedDense)]);
}

/** The part that both towers share: positions, then the encoder's layers. */
export function encode(graph: Graph, tokens: Value, tower: string): Value {
  const positions = graph.weight(`${tower}.embeddings.position_embedding.weight`);
  let state = graph.op("Add", [tokens, positions]);
  for (let layer = 0; layer < LAYERS; layer++) {
    state = encoderLayer(graph, state, `${tower}.encoder.layers.${layer}`);
  }
  return state;
}
