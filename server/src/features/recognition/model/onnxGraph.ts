import { basename } from "node:path";
import { create, toBinary, type MessageInitShape } from "@bufbuild/protobuf";
import {
  AttributeProto_AttributeType as AttributeType,
  TensorProto_DataLocation as DataLocation,
  TensorProto_DataType as DataType,
  ModelProtoSchema,
  type NodeProtoSchema,
  type TensorProtoSchema,
} from "onnx-buf";
import type { Weights } from "./safetensors.ts";

/** The name of a tensor in the graph. */
export type Value = string;
type Attributes = Record<string, number | number[] | { float: number }>;
type Port = { value: Value; type: "FLOAT" | "INT32"; shape: number[] };

export type Graph = {
  /** Adds an operator. ONNX Runtime's own are written `com.microsoft:Name`. */
  op(type: string, inputs: Value[], attributes?: Attributes): Value;
  /** A tensor that the runtime reads straight from the safetensors file. */
  weight(name: string): Value;
  ints(...values: number[]): Value;
  float(value: number): Value;
  serialize(input: Port, output: Port): Uint8Array;
};

export function createGraph(weights: Weights): Graph {
  const node: MessageInitShape<typeof NodeProtoSchema>[] = [];
  const initializer: MessageInitShape<typeof TensorProtoSchema>[] = [];

  function constant(tensor: MessageInitShape<typeof TensorProtoSchema>): Value {
    const name = `constant_${initializer.length}`;
    initializer.push({ ...tensor, name });
    return name;
  }

  return {
    op(type, input, attributes = {}) {
      const [opType, domain] = type.split(":").reverse();
      const name = `${opType}_${node.length}`;
      const attribute = Object.entries(attributes).map(describeAttribute);
      node.push({ name, opType, domain, input, output: [name], attribute });
      return name;
    },
    weight(name) {
      const { shape, ...bytes } = weights.locate(name);
      const place = Object.entries({ location: basename(weights.path), ...bytes });
      return constant({
        dataType: DataType.FLOAT,
        dims: shape.map(BigInt),
        dataLocation: DataLocation.EXTERNAL,
        externalData: place.map(([key, value]) => ({ key, value: String(value) })),
      });
    },
    ints: (...values) =>
      constant({
        dataType: DataType.INT64,
        dims: [BigInt(values.length)],
        int64Data: values.map(BigInt),
      }),
    float: (value) => constant({ dataType: DataType.FLOAT, floatData: [value] }),
    serialize(input, output) {
      const model = create(ModelProtoSchema, {
        irVersion: 10n,
        opsetImport: [{ version: 21n }, { domain: "com.microsoft", version: 1n }],
        graph: {
          name: "model",
          node,
          initializer,
          input: [describePort(input)],
          output: [describePort(output)],
        },
      });
      return toBinary(ModelProtoSchema, model);
    },
  };
}

function describeAttribute([name, value]: [string, Attributes[string]]) {
  if (typeof value === "number") return { name, type: AttributeType.INT, i: BigInt(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

function describePort({ value, type, shape }: Port) {
  const dim = shape.map((size) => ({ value: { case: "dimValue" as const, value: BigInt(size) } }));
  const tensor = { elemType: DataType[type], shape: { dim } };
  return { name: value, type: { value: { case: "tensorType" as const, value: tensor } } };
}
