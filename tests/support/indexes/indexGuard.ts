// The emulator runs any query, but production refuses one that has no composite index.
// The set-up files report every query that a test builds, and fail the test for a missing index.
import indexFile from '../../../firestore.indexes.json';
import { findRequiredIndex, matchesIndex, type QueryClause } from './requiredIndex';

const missingIndexes = new Set<string>();

function recordQuery(collectionGroup: string, clauses: QueryClause[]) {
  const required = findRequiredIndex(clauses);
  if (!required) return;
  if (
    indexFile.indexes.some(
      (index) => index.collectionGroup === collectionGroup && matchesIndex(required, index.fields),
    )
  )
    return;
  const fields = [...required.equalityFields, ...required.orderFields];
  missingIndexes.add(JSON.stringify({ collectionGroup, queryScope: 'COLLECTION', fields }));
}

export function assertNoMissingIndexes() {
  const entries = [...missingIndexes];
  missingIndexes.clear();
  if (entries.length > 0) throw new Error(`firestore.indexes.json lacks:\n${entries.join('\n')}`);
}

/** Reports each query that the Admin SDK runs or counts. */
export function watchAdminQueries({ Query, Transaction }) {
  const shapesByQuery = new WeakMap();

  function wrapMethod(prototype, name, observeCall) {
    const method = prototype[name];
    prototype[name] = function (...args) {
      const result = method.apply(this, args);
      observeCall(this, args, result);
      return result;
    };
  }

  function deriveShape(source, result, addedClauses) {
    const { collection, clauses } = shapesByQuery.get(source) ?? {
      collection: source.id,
      clauses: [],
    };
    shapesByQuery.set(result, { collection, clauses: [...clauses, ...addedClauses] });
  }

  function reportQuery(query) {
    const shape = shapesByQuery.get(query);
    if (shape) recordQuery(shape.collection, shape.clauses);
  }

  for (const name of ['where', 'orderBy']) {
    wrapMethod(Query.prototype, name, (source, [field, operator = 'asc'], result) =>
      deriveShape(source, result, [{ fieldPath: String(field), operator }]),
    );
  }
  for (const name of ['limit', 'select', 'startAfter', 'withConverter']) {
    wrapMethod(Query.prototype, name, (source, _args, result) => deriveShape(source, result, []));
  }
  for (const name of ['get', 'count', 'stream']) wrapMethod(Query.prototype, name, reportQuery);
  wrapMethod(Transaction.prototype, 'get', (_transaction, [query]) => reportQuery(query));
}

/** Returns the client SDK's module `firestore` with a `query` function that reports each query. */
export function watchClientQueries(firestore) {
  const clausesByConstraint = new WeakMap();

  function wrapConstraintFactory(createConstraint) {
    return (field, operator = 'asc', ...args) => {
      const constraint = createConstraint(field, operator, ...args);
      clausesByConstraint.set(constraint, {
        fieldPath: typeof field === 'string' ? field : '__name__',
        operator,
      });
      return constraint;
    };
  }

  return {
    ...firestore,
    where: wrapConstraintFactory(firestore.where),
    orderBy: wrapConstraintFactory(firestore.orderBy),
    query: (collection, ...constraints) => {
      recordQuery(
        collection.id,
        constraints.flatMap((constraint) => clausesByConstraint.get(constraint) ?? []),
      );
      return firestore.query(collection, ...constraints);
    },
  };
}
