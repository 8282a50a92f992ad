// Tiny ONNX models, encoded by hand. The field numbers are those of onnx.proto.

const FLOAT = 1;
const INT64 = 7;
const BOOL = 9;
const ATTRIBUTE_TYPE_INT = 2;
const ATTRIBUTE_TYPE_GRAPH = 5;

export const TINY_INPUT_SIZE = 64;

function encodeVarint(value: number): Buffer {
  return value < 128
    ? Buffer.of(value)
    : Buffer.concat([Buffer.of((value % 128) + 128), encodeVarint(Math.floor(value / 128))]);
}

type FieldValue = number | string | Buffer;

function encodeField(fieldNumber: number, value: FieldValue) {
  if (typeof value === 'number') {
    return Buffer.concat([encodeVarint(fieldNumber * 8), encodeVarint(value)]);
  }
  const bytes = Buffer.from(value);
  return Buffer.concat([encodeVarint(fieldNumber * 8 + 2), encodeVarint(bytes.length), bytes]);
}

function encodeMessage(valuesByFieldNumber: Record<number, FieldValue | FieldValue[]>) {
  return Buffer.concat(
    Object.entries(valuesByFieldNumber).flatMap(([fieldNumber, values]) =>
      [values].flat().map((value) => encodeField(Number(fieldNumber), value)),
    ),
  );
}

function encodeValueInfo(name: string, elementType: number, dimensions?: number[]) {
  const shape = dimensions ? encodeMessage({ 1: dimensions.map((size) => encodeMessage({ 1: size })) }) : [];
  return encodeMessage({ 1: name, 2: encodeMessage({ 1: encodeMessage({ 1: elementType, 2: shape }) }) });
}

function encodeConstant(name: string, dimensions: number[], values: number[]) {
  return encodeMessage({ 1: dimensions, 2: FLOAT, 8: name, 9: Buffer.from(new Float32Array(values).buffer) });
}

function encodeNode(operator: string, inputs: string[], output: string, attributes: Buffer[] = []) {
  return encodeMessage({ 1: inputs, 2: output, 4: operator, 5: attributes });
}

function encodeIntegerAttribute(name: string, value: number) {
  return encodeMessage({ 1: name, 3: value, 20: ATTRIBUTE_TYPE_INT });
}

function encodeModel(nodes: Buffer[], constants: Buffer[] = []) {
  const input = encodeValueInfo('image', FLOAT, [1, 3, TINY_INPUT_SIZE, TINY_INPUT_SIZE]);
  const graph = encodeMessage({
    1: nodes,
    2: 'tiny',
    5: constants,
    11: input,
    12: encodeValueInfo('result', FLOAT),
  });
  return encodeMessage({ 1: 8, 7: graph, 8: encodeMessage({ 2: 13 }) });
}

function encodeRows(rows: number[][]) {
  return encodeConstant('rows', [1, rows.length, rows[0].length], rows.flat());
}

/** Returns `rows` for every image. */
export function createConstantDetector(rows: number[][]) {
  return encodeModel([encodeNode('Identity', ['rows'], 'result')], [encodeRows(rows)]);
}

/** Returns `rows` for a black image, and loops for days on any other. */
export function createHangingDetector(rows: number[][]) {
  const loopBody = encodeMessage({
    1: [
      encodeNode('Identity', ['condition'], 'nextCondition'),
      encodeNode('Identity', ['state'], 'nextState'),
    ],
    2: 'loopBody',
    11: [
      encodeValueInfo('index', INT64, []),
      encodeValueInfo('condition', BOOL, []),
      encodeValueInfo('state', FLOAT),
    ],
    12: [encodeValueInfo('nextCondition', BOOL, []), encodeValueInfo('nextState', FLOAT)],
  });
  const nodes = [
    encodeNode('ReduceMax', ['image'], 'brightness', [encodeIntegerAttribute('keepdims', 0)]),
    encodeNode('Mul', ['brightness', 'factor'], 'product'),
    encodeNode('Cast', ['product'], 'iterationCount', [encodeIntegerAttribute('to', INT64)]),
    encodeNode('Loop', ['iterationCount', '', 'rows'], 'result', [
      encodeMessage({ 1: 'body', 6: loopBody, 20: ATTRIBUTE_TYPE_GRAPH }),
    ]),
  ];
  return encodeModel(nodes, [encodeRows(rows), encodeConstant('factor', [], [1e13])]);
}

/** Has three classes, whose logits are the means of the red, green and blue channel. */
export function createColorClassifier(outputOperator: 'Identity' | 'Softmax' = 'Identity') {
  return encodeModel([
    encodeNode('GlobalAveragePool', ['image'], 'means'),
    encodeNode('Flatten', ['means'], 'logits'),
    encodeNode(outputOperator, ['logits'], 'result'),
  ]);
}
