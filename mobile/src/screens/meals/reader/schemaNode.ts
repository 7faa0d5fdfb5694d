/** A schema.org item in JSON-LD's shape. Any property can hold a scalar, a node, or an array of either. */
export type SchemaNode = Record<string, unknown>;

export function isSchemaNode(value: unknown): value is SchemaNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The values of the first of `names` that has any. Publishers vary the case, so `names` are in lower case. */
export function getValues(node: SchemaNode, ...names: string[]): unknown[] {
  for (const name of names) {
    const key = Object.keys(node).find((candidate) => candidate.toLowerCase() === name) ?? name;
    const values = [node[key]].flat(3).filter((value) => value != null && value !== '');
    if (values.length > 0) return values;
  }
  return [];
}

/** Matches `Recipe`, `schema:Recipe` and `https://schema.org/Recipe`, alone or in an array of types. */
export function isRecipeNode(node: SchemaNode): boolean {
  return getValues(node, '@type', 'type').some((type) => typeof type === 'string' && /\brecipe\/?$/i.test(type));
}
