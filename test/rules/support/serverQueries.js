// Finds the queries of functions/ in its source, as chains of `collection`, `where` and `orderBy` calls.
import {parseSync, traverse} from '@babel/core';
import {readdirSync, readFileSync} from 'node:fs';

/** Returns the method calls of a chain in order, with the arguments that are literals. Other arguments are undefined. */
function listCalls(node) {
  if (node.callee?.type !== 'MemberExpression') {
    return [];
  }
  const call = {
    method: node.callee.property.name,
    literals: node.arguments.map(({value}) => value),
  };
  return [...listCalls(node.callee.object), call];
}

function describeQuery(calls) {
  const start = calls.findLast(({method}) => ['collection', 'collectionGroup'].includes(method));
  const constraints = calls.filter(({method}) => ['where', 'orderBy'].includes(method));
  const isEquality = ({literals: [, operator]}) => ['==', 'in'].includes(operator);
  const orders = constraints.filter(constraint => !isEquality(constraint));
  return {
    collection: start?.literals[0],
    isCollectionGroup: start?.method === 'collectionGroup',
    equalityFields: constraints.filter(isEquality).map(({literals}) => literals[0]),
    orderFields: [...new Set(orders.map(({literals}) => literals[0]))],
    isDescending: orders.some(({literals}) => literals[1] === 'desc'),
  };
}

function listFileQueries(filePath) {
  const queries = [];
  traverse(parseSync(readFileSync(filePath, 'utf8'), {configFile: false}), {
    CallExpression({node}) {
      if (['where', 'orderBy'].includes(node.callee.property?.name)) {
        queries.push({name: `${filePath}:${node.loc.end.line}`, ...describeQuery(listCalls(node))});
      }
    },
  });
  return queries;
}

export function listServerQueries() {
  return readdirSync('functions', {recursive: true})
    .filter(path => path.endsWith('.js') && !path.startsWith('node_modules'))
    .flatMap(path => listFileQueries(`functions/${path}`));
}
