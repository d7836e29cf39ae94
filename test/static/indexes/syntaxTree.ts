import path from 'node:path';
import ts from 'typescript';
import { ROOT_DIRECTORY } from '../../../scripts/lib/paths';
import type { QueryShape } from './indexCoverage';

export interface FoundQuery extends QueryShape {
  location: string;
}

export function listSourcePaths(directory: string): string[] {
  return ts.sys
    .readDirectory(path.join(ROOT_DIRECTORY, directory), ['.ts', '.tsx'])
    .filter((filePath) => !filePath.includes('.test.'));
}

export function findNodes<Node extends ts.Node>(
  root: ts.Node,
  isMatch: (node: ts.Node) => node is Node,
): Node[] {
  const matches = isMatch(root) ? [root] : [];
  root.forEachChild((child) => void matches.push(...findNodes(child, isMatch)));
  return matches;
}

export function getLocation(node: ts.Node): string {
  const file = node.getSourceFile();
  const { line } = file.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative(ROOT_DIRECTORY, file.fileName)}:${line + 1}`;
}

/** A query that the check cannot read fails it, so none goes unchecked. */
export function createUnreadableError(node: ts.Node): Error {
  return new Error(`${getLocation(node)}: the index check cannot evaluate "${node.getText()}"`);
}
