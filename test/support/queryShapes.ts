/** Finds the Firestore queries in source code, written for the web SDK or the Admin SDK. */
import {readFileSync} from 'node:fs';
import ts from 'typescript';

/** Stands for a collection or field that is not a literal in the source. */
export const COMPUTED = '<computed>';

export interface OrderedField {
  fieldPath: string;
  order: string;
}

export interface QueryShape {
  collection: string;
  equalityFields: string[];
  /** Ordered, range and summed fields, as an index must list them. */
  orderedFields: OrderedField[];
}

function getCalleeName({expression}: ts.CallExpression): string {
  return ts.isPropertyAccessExpression(expression)
    ? expression.name.text
    : expression.getText();
}

/** Returns the calls of `name` in and under `node`, in source order. */
function findCalls(node: ts.Node, name: string): ts.CallExpression[] {
  const calls = node.getChildren().flatMap(child => findCalls(child, name));
  return ts.isCallExpression(node) && getCalleeName(node) === name
    ? [...calls, node]
    : calls;
}

function getLiteral(node: ts.Node | undefined): string {
  return node && ts.isStringLiteral(node) ? node.text : COMPUTED;
}

/** Returns the `query(…)` call or the whole method chain that a `where` call is part of. */
function findQueryNode(whereCall: ts.CallExpression): ts.Node {
  if (ts.isIdentifier(whereCall.expression)) {
    const isQueryCall = (node: ts.Node) =>
      ts.isCallExpression(node) && getCalleeName(node) === 'query';
    return ts.findAncestor(whereCall, isQueryCall) ?? whereCall;
  }
  let node: ts.Node = whereCall;
  while (ts.isPropertyAccessExpression(node.parent)) {
    node = node.parent.parent;
  }
  return node;
}

/** The functions name each collection reference after its collection. */
function getCollectionName(queryNode: ts.Node): string {
  const [collectionCall] = findCalls(queryNode, 'collection');
  if (collectionCall) {
    return getLiteral(collectionCall.arguments.at(-1));
  }
  const name = /(\w+)\s*\.where\(/.exec(queryNode.getText())?.[1];
  return name && name !== 'parent' ? name : COMPUTED;
}

function readShape(queryNode: ts.Node): QueryShape {
  const equalityFields: string[] = [];
  const orders = new Map<string, string>();
  const addAscendingField = (field: string) =>
    orders.set(field, orders.get(field) ?? 'ASCENDING');

  for (const call of findCalls(queryNode, 'orderBy')) {
    const [field, direction] = call.arguments;
    // Every index ends in the document ID.
    if (!field?.getText().endsWith('documentId()')) {
      orders.set(
        getLiteral(field),
        getLiteral(direction) === 'desc' ? 'DESCENDING' : 'ASCENDING',
      );
    }
  }
  for (const call of findCalls(queryNode, 'where')) {
    const [field = COMPUTED, operator] = call.arguments.map(getLiteral);
    if (operator === '==') {
      equalityFields.push(field);
    } else {
      addAscendingField(field);
    }
  }
  const enclosingFunction = ts.findAncestor(queryNode, ts.isFunctionLike);
  for (const call of findCalls(enclosingFunction ?? queryNode, 'sum')) {
    addAscendingField(getLiteral(call.arguments[0]));
  }
  return {
    collection: getCollectionName(queryNode),
    equalityFields,
    orderedFields: [...orders].map(([fieldPath, order]) => ({
      fieldPath,
      order,
    })),
  };
}

export function readQueryShapes(filePath: string): QueryShape[] {
  const sourceFile = ts.createSourceFile(
    filePath,
    readFileSync(filePath, 'utf8'),
    ts.ScriptTarget.Latest,
    true,
  );
  const queryNodes = new Set(findCalls(sourceFile, 'where').map(findQueryNode));
  return [...queryNodes].map(readShape);
}
