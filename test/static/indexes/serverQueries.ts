import ts from 'typescript';
import type { QueryShape } from './indexCoverage';
import {
  createUnreadableError,
  findNodes,
  getLocation,
  listSourcePaths,
  type FoundQuery,
} from './syntaxTree';

/** The arguments of one call of the function that contains a query. */
type Bindings = Map<ts.Node, ts.Expression | undefined>;

const QUERY_CLAUSES = ['where', 'orderBy'];

function getMethodName(node: ts.Node): string | null {
  return ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression)
    ? node.expression.name.text
    : null;
}

/** Evaluates the Admin SDK's query chains, following constants, parameters and helpers. */
class ServerQueryFinder {
  private readonly checker: ts.TypeChecker;
  private readonly calls: ts.CallExpression[];
  private readonly collectionsByType = new Map<ts.Type, string>();

  constructor(sourcePaths: string[]) {
    const program = ts.createProgram(sourcePaths, { strict: true, module: ts.ModuleKind.Preserve });
    this.checker = program.getTypeChecker();
    this.calls = program
      .getSourceFiles()
      .filter(({ fileName }) => sourcePaths.includes(fileName))
      .flatMap((file) => findNodes(file, ts.isCallExpression));
    for (const call of this.calls) {
      const name = call.arguments[1];
      if (call.expression.getText() === 'getCollection' && name && ts.isStringLiteral(name)) {
        this.collectionsByType.set(this.checker.getTypeAtLocation(call), name.text);
      }
    }
  }

  findQueries(): FoundQuery[] {
    return (
      this.calls
        .filter((call) => QUERY_CLAUSES.includes(getMethodName(call) ?? ''))
        .filter((call) => !QUERY_CLAUSES.includes(getMethodName(call.parent.parent) ?? ''))
        // Ordering by document id needs no index.
        .filter((call) => call.arguments[0]?.getText() !== 'FieldPath.documentId()')
        .flatMap((call) =>
          this.listBindings(call)
            .flatMap((bindings) => this.evaluateQuery(call, bindings))
            .map((shape) => ({ ...shape, location: getLocation(call) })),
        )
    );
  }

  private listBindings(node: ts.Node): Bindings[] {
    const declaration = ts.findAncestor(node, ts.isFunctionDeclaration);
    const callSites = this.calls.filter(
      (call) => declaration?.name?.text === call.expression.getText(),
    );
    if (declaration === undefined || callSites.length === 0) return [new Map<never, never>()];
    return callSites.map(
      (call) => new Map(declaration.parameters.map((item, index) => [item, call.arguments[index]])),
    );
  }

  /** The expressions that `node` can stand for, one step closer to their origin. */
  private resolve(node: ts.Expression, bindings: Bindings): ts.Expression[] {
    if (ts.isParenthesizedExpression(node)) return [node.expression];
    if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse];
    if (ts.isCallExpression(node)) {
      const helper = this.checker.getResolvedSignature(node)?.declaration;
      const statements = helper ? findNodes(helper, ts.isReturnStatement) : [];
      if (statements.length > 0) return statements.flatMap(({ expression }) => expression ?? []);
    }
    const declaration = this.checker.getSymbolAtLocation(node)?.valueDeclaration;
    const isConstant =
      declaration &&
      ts.isVariableDeclaration(declaration) &&
      ts.getCombinedNodeFlags(declaration) & ts.NodeFlags.Const;
    const value = isConstant ? declaration.initializer : declaration && bindings.get(declaration);
    if (value === undefined) throw createUnreadableError(node);
    return [value];
  }

  private evaluateStrings(node: ts.Expression, bindings: Bindings): string[] {
    const type = this.checker.getTypeAtLocation(node);
    if (type.isStringLiteral()) return [type.value];
    return this.resolve(node, bindings).flatMap((value) => this.evaluateStrings(value, bindings));
  }

  private evaluateClause(call: ts.CallExpression, query: QueryShape, bindings: Bindings) {
    const method = getMethodName(call);
    if (!QUERY_CLAUSES.includes(method ?? '')) return [query];
    const [fields = [], modifiers = ['asc']] = call.arguments
      .slice(0, 2)
      .map((argument) => this.evaluateStrings(argument, bindings));
    return fields.flatMap((field) =>
      modifiers.map((modifier) =>
        method === 'where'
          ? { ...query, filters: [...query.filters, { field, operator: modifier }] }
          : { ...query, orders: [...query.orders, { field, direction: modifier }] },
      ),
    );
  }

  private evaluateQuery(node: ts.Expression, bindings: Bindings): QueryShape[] {
    const type = this.checker.getTypeAtLocation(node);
    if (type.getSymbol()?.name === 'CollectionReference') {
      const collection = this.collectionsByType.get(type) ?? null;
      return [{ collection, scope: 'COLLECTION', filters: [], orders: [] }];
    }

    if (ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression)) {
      return this.evaluateQuery(node.expression.expression, bindings).flatMap((query) =>
        this.evaluateClause(node, query, bindings),
      );
    }
    if (ts.isCallExpression(node) && node.expression.getText() === 'getCollectionGroup') {
      return node.arguments
        .slice(1, 2)
        .flatMap((name) => this.evaluateStrings(name, bindings))
        .map((name) => ({ collection: name, scope: 'COLLECTION_GROUP', filters: [], orders: [] }));
    }
    return this.resolve(node, bindings).flatMap((value) => this.evaluateQuery(value, bindings));
  }
}

export function findServerQueries(): FoundQuery[] {
  return new ServerQueryFinder(listSourcePaths('functions/src')).findQueries();
}
