import { readFileSync } from 'node:fs';
import ts from 'typescript';
import type { QueryShape } from './indexCoverage';
import {
  createUnreadableError,
  findNodes,
  getLocation,
  listSourcePaths,
  type FoundQuery,
} from './syntaxTree';

const OPERATOR_PATTERN = /^(==|<=?|>=?|in|array-contains(-any)?)$/;

/** The constant or function of the same file that `node` starts with. */
function findDeclaration(node: ts.Node): ts.Node | undefined {
  const name = findNodes(node, ts.isIdentifier)[0]?.text;
  return [
    ...findNodes(node.getSourceFile(), ts.isVariableDeclaration),
    ...findNodes(node.getSourceFile(), ts.isFunctionDeclaration),
  ].find((declaration) => declaration.name?.getText() === name);
}

function getOwnProperty(spec: ts.ObjectLiteralExpression, name: string): ts.Node | undefined {
  const property = spec.properties.find((item) => item.name?.getText() === name);
  return property && (ts.isPropertyAssignment(property) ? property.initializer : property);
}

/** Also looks in a spec that this one spreads. */
function getProperty(spec: ts.ObjectLiteralExpression, name: string): ts.Node | undefined {
  const spread = spec.properties.find(ts.isSpreadAssignment);
  const declaration = spread && findDeclaration(spread);
  const baseSpec = declaration && findNodes(declaration, ts.isObjectLiteralExpression)[0];
  return getOwnProperty(spec, name) ?? (baseSpec && getOwnProperty(baseSpec, name));
}

function readString(node: ts.Node | undefined, parent: ts.Node): string {
  if (node === undefined || !ts.isStringLiteral(node)) throw createUnreadableError(parent);
  return node.text;
}

/** The last literal of the path, looking through a constant or function of the same file. */
function readCollection(path: ts.Node): string | null {
  const literal = findNodes(path, ts.isStringLiteral).at(-1);
  if (literal) return literal.text;
  const declaration = findDeclaration(path);
  return (declaration && findNodes(declaration, ts.isStringLiteral).at(-1)?.text) ?? null;
}

function isFilterTuple(node: ts.Node): node is ts.ArrayLiteralExpression {
  const operator = ts.isArrayLiteralExpression(node) ? node.elements[1] : undefined;
  return !!operator && ts.isStringLiteral(operator) && OPERATOR_PATTERN.test(operator.text);
}

function readFilter(tuple: ts.ArrayLiteralExpression): QueryShape['filters'][number] {
  const [field, operator] = tuple.elements;
  return { field: readString(field, tuple), operator: readString(operator, tuple) };
}

/** A `where` that is assembled at run time counts as every subset of the filters in its file. */
function listFilterSets(where: ts.Node | undefined): QueryShape['filters'][] {
  if (where === undefined) return [[]];
  if (ts.isArrayLiteralExpression(where) && where.elements.every(isFilterTuple)) {
    return [where.elements.map(readFilter)];
  }
  const filters = findNodes(where.getSourceFile(), isFilterTuple).map(readFilter);
  if (filters.length === 0) throw createUnreadableError(where);
  return filters.reduce<QueryShape['filters'][]>(
    (sets, filter) => sets.flatMap((set) => [set, [...set, filter]]),
    [[]],
  );
}

function readOrders(orderBy: ts.Node | undefined): QueryShape['orders'] {
  if (orderBy === undefined) return [];
  if (!ts.isArrayLiteralExpression(orderBy)) throw createUnreadableError(orderBy);
  return orderBy.elements.map((tuple) => {
    if (!ts.isArrayLiteralExpression(tuple)) throw createUnreadableError(tuple);
    const [field, direction] = tuple.elements;
    return { field: readString(field, tuple), direction: readString(direction, tuple) };
  });
}

function readQuerySpec(spec: ts.ObjectLiteralExpression): FoundQuery[] {
  const [path, where, orderBy] = ['path', 'where', 'orderBy'].map((name) =>
    getProperty(spec, name),
  );
  if (where === undefined && orderBy === undefined) return [];
  if (path === undefined) throw createUnreadableError(spec);
  return listFilterSets(where).map((filters) => ({
    collection: readCollection(path),
    scope: 'COLLECTION',
    filters,
    orders: readOrders(orderBy),
    location: getLocation(spec),
  }));
}

/** Reads every QuerySpec literal of the app. */
export function findAppQueries(): FoundQuery[] {
  return listSourcePaths('src')
    .map((path) =>
      ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest, true),
    )
    .flatMap((file) => findNodes(file, ts.isObjectLiteralExpression))
    .flatMap(readQuerySpec);
}
