import { onnx } from 'onnx-proto';

const { FLOAT, INT64, BOOL } = onnx.TensorProto.DataType;
const { INT, GRAPH } = onnx.AttributeProto.AttributeType;

export const TINY_INPUT_SIZE = 64;

function describeTensor(name: string, elemType: number, dimensions?: number[]) {
  const shape = dimensions && { dim: dimensions.map((dimValue) => ({ dimValue })) };
  return { name, type: { tensorType: { elemType, shape } } };
}

function createNode(opType: string, input: string[], output: string, attribute?: onnx.IAttributeProto) {
  return { opType, input, output: [output], attribute: attribute && [attribute] };
}

function createRowsConstant(rows: number[][]) {
  return { name: 'rows', dataType: FLOAT, dims: [1, rows.length, rows[0].length], floatData: rows.flat() };
}

function encodeModel(node: onnx.INodeProto[], initializer: onnx.ITensorProto[] = []) {
  const input = [describeTensor('image', FLOAT, [1, 3, TINY_INPUT_SIZE, TINY_INPUT_SIZE])];
  const graph = { name: 'tiny', node, initializer, input, output: [describeTensor('result', FLOAT)] };
  return onnx.ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 13 }], graph }).finish();
}

/** Returns `rows` for every image. */
export function createConstantDetector(rows: number[][]) {
  return encodeModel([createNode('Identity', ['rows'], 'result')], [createRowsConstant(rows)]);
}

/** Returns `rows` for a black image, and loops for days on any other. */
export function createHangingDetector(rows: number[][]) {
  const loopBody = {
    name: 'loopBody',
    node: [
      createNode('Identity', ['condition'], 'nextCondition'),
      createNode('Identity', ['state'], 'nextState'),
    ],
    input: [
      describeTensor('index', INT64, []),
      describeTensor('condition', BOOL, []),
      describeTensor('state', FLOAT),
    ],
    output: [describeTensor('nextCondition', BOOL, []), describeTensor('nextState', FLOAT)],
  };
  const nodes = [
    createNode('ReduceMax', ['image'], 'brightness', { name: 'keepdims', type: INT, i: 0 }),
    createNode('Mul', ['brightness', 'factor'], 'product'),
    createNode('Cast', ['product'], 'iterationCount', { name: 'to', type: INT, i: INT64 }),
    createNode('Loop', ['iterationCount', '', 'rows'], 'result', { name: 'body', type: GRAPH, g: loopBody }),
  ];
  return encodeModel(nodes, [
    createRowsConstant(rows),
    { name: 'factor', dataType: FLOAT, floatData: [1e13] },
  ]);
}

/** Has three classes, whose logits are the means of the red, green and blue channel. */
export function createColorClassifier(outputOperator: 'Identity' | 'Softmax' = 'Identity') {
  return encodeModel([
    createNode('GlobalAveragePool', ['image'], 'means'),
    createNode('Flatten', ['means'], 'logits'),
    createNode(outputOperator, ['logits'], 'result'),
  ]);
}
