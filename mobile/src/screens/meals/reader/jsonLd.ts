import { jsonrepair } from 'jsonrepair';
import { isSchemaNode, type SchemaNode } from './schemaNode';

/** For all scripts of a page together, because repair is quadratic in the number of faults. */
const MAX_REPAIRED_LENGTH = 100_000;
/** A node is read once for each reference to it. */
const MAX_REFERENCES_PER_NODE = 10;

/** Hand-written templates leave raw line breaks, trailing commas, comments and CDATA markers in their JSON. */
function parseMalformedJson(script: string): unknown {
  try {
    return JSON.parse(jsonrepair(`[${script.slice(script.indexOf('{'), script.lastIndexOf('}') + 1)}]`));
  } catch {
    return null;
  }
}

function parseScripts(scripts: readonly string[]): unknown[] {
  let repairedLength = 0;
  return scripts.map((script): unknown => {
    try {
      return JSON.parse(script);
    } catch {
      if (!/recipe/i.test(script) || repairedLength + script.length > MAX_REPAIRED_LENGTH) return null;
      repairedLength += script.length;
      return parseMalformedJson(script);
    }
  });
}

/** Every node in the scripts, outermost first, so that a page's own recipe precedes those that it only mentions. */
export function listJsonLdNodes(scripts: readonly string[]): SchemaNode[] {
  const queue = parseScripts(scripts);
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
  const referenceCounts = new Map<SchemaNode, number>();

  function resolveValue(value: unknown): unknown {
    const target = isSchemaNode(value) && isReference(value) ? targets.get(value['@id']) : undefined;
    if (!target) return value;
    const referenceCount = (referenceCounts.get(target) ?? 0) + 1;
    referenceCounts.set(target, referenceCount);
    return referenceCount <= MAX_REFERENCES_PER_NODE ? target : value;
  }

  for (const node of nodes) {
    for (const [key, value] of Object.entries(node)) {
      node[key] = Array.isArray(value) ? value.map(resolveValue) : resolveValue(value);
    }
  }
}
