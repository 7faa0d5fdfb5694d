import { jsonrepair } from 'jsonrepair';
import { isSchemaNode, type SchemaNode } from './schemaNode';

/** Repair is quadratic in the number of faults. */
const MAX_REPAIRED_LENGTH = 200_000;

/** Hand-written templates leave raw line breaks, trailing commas, comments and CDATA markers in their JSON. */
function parseMalformedJson(script: string): unknown {
  if (script.length > MAX_REPAIRED_LENGTH) return null;
  try {
    return JSON.parse(jsonrepair(`[${script.slice(script.indexOf('{'), script.lastIndexOf('}') + 1)}]`));
  } catch {
    return null;
  }
}

function parseScript(script: string): unknown {
  try {
    return JSON.parse(script);
  } catch {
    return parseMalformedJson(script);
  }
}

/** Every node in the scripts, outermost first, so that a page's own recipe precedes those that it only mentions. */
export function listJsonLdNodes(scripts: readonly string[]): SchemaNode[] {
  const queue = scripts.map(parseScript);
  for (const value of queue) {
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) queue.push(child);
  }
  const nodes = queue.filter(isSchemaNode);
  resolveReferences(nodes);
  return nodes;
}

/** Replaces each `{ "@id": … }` property value with the node that it refers to. */
function resolveReferences(nodes: readonly SchemaNode[]): void {
  const isReference = (node: SchemaNode): boolean => Object.keys(node).every((key) => key.startsWith('@'));
  const targets = new Map(nodes.filter((node) => node['@id'] && !isReference(node)).map((node) => [node['@id'], node]));
  const resolveValue = (value: unknown): unknown =>
    isSchemaNode(value) && isReference(value) ? (targets.get(value['@id']) ?? value) : value;

  for (const node of nodes) {
    for (const [key, value] of Object.entries(node)) {
      node[key] = Array.isArray(value) ? value.map(resolveValue) : resolveValue(value);
    }
  }
}
