import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { appFolder } from './expo';

const GENERATED_DIRECTORIES = ['node_modules', 'ios', 'android', 'dist', '.expo'];

registerDynamicLanguage({ kotlin, swift });

/** Paths are relative to mobile/. */
export const readSource = (path: string) => readFileSync(resolve(appFolder, path), 'utf8');

export function listSources(pattern: RegExp) {
  return readdirSync(appFolder, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap(({ name }) => readdirSync(join(appFolder, name), { recursive: true }).map((path) => join(name, path)))
    .filter((path) => pattern.test(path) && !path.includes('/Generated/'));
}

/** Returns the line numbers of the nodes that the parser skipped or had to insert. */
export function findSyntaxErrors(language: 'kotlin' | 'swift', source: string) {
  return listDescendants(parse(language, source).root())
    .filter((node) => node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''))
    .map((node) => node.range().start.line + 1);
}

/** Returns the stored properties of each struct in a file, as `{ Struct: { field: 'String?' } }`. */
export function readSwiftStructs(path: string) {
  const structs = parse('swift', readSource(path))
    .root()
    .findAll({ rule: { kind: 'class_declaration' } })
    .filter((declaration) => declaration.field('declaration_kind').text() === 'struct');
  return Object.fromEntries(structs.map((struct) => [struct.field('name').text(), getStoredProperties(struct)]));
}

function getStoredProperties(struct: SgNode) {
  const properties = struct
    .field('body')
    .children()
    .filter((member) => member.kind() === 'property_declaration' && !member.field('computed_value'))
    .filter((property) => !/\bstatic (let|var)\b/.test(property.text()));
  const getType = (property) =>
    property
      .find({ rule: { kind: 'type_annotation' } })
      ?.text()
      .replace(/^:\s*/, '');
  return Object.fromEntries(properties.map((property) => [property.field('name').text(), getType(property)]));
}

function listDescendants(node: SgNode): SgNode[] {
  return [node, ...node.children().flatMap(listDescendants)];
}
