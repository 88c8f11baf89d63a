import { isEqual, sortBy, uniq } from 'es-toolkit';

const INEQUALITY_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];
const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** One `where` or `orderBy`. The `operator` of an `orderBy` is its direction. */
export interface QueryClause {
  fieldPath: string;
  operator: string;
}

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface RequiredIndex {
  /** These lead the index, in any sequence. */
  equalityFields: IndexField[];
  orderFields: IndexField[];
}

/** Firestore appends the inequality fields that no `orderBy` names, in the last direction. */
function listOrderFields(clauses: QueryClause[]): IndexField[] {
  const explicitFields = clauses
    .filter(({ operator }) => operator in ORDERS)
    .map(({ fieldPath, operator }) => ({ fieldPath, order: ORDERS[operator] }));
  const implicitPaths = clauses
    .filter(({ operator }) => INEQUALITY_OPERATORS.includes(operator))
    .map(({ fieldPath }) => fieldPath)
    .filter((path) => !explicitFields.some(({ fieldPath }) => fieldPath === path));
  const order = explicitFields.at(-1)?.order ?? ORDERS.asc;
  return [
    ...explicitFields,
    ...uniq(implicitPaths)
      .sort()
      .map((fieldPath) => ({ fieldPath, order })),
  ].filter(({ fieldPath }) => fieldPath !== '__name__');
}

/** Returns the composite index that production needs for `clauses`, or null when it needs none. */
export function findRequiredIndex(clauses: QueryClause[]): RequiredIndex | null {
  const orderFields = listOrderFields(clauses);
  const equalityFields = clauses
    .filter(({ operator }) => !(operator in ORDERS) && !INEQUALITY_OPERATORS.includes(operator))
    .map(({ fieldPath, operator }) =>
      operator.startsWith('array-contains')
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: ORDERS.asc },
    );
  const isServedBySingleFieldIndexes =
    orderFields.length === 0 || orderFields.length + equalityFields.length === 1;
  return isServedBySingleFieldIndexes ? null : { equalityFields, orderFields };
}

export function matchesIndex(
  { equalityFields, orderFields }: RequiredIndex,
  fields: IndexField[],
): boolean {
  const leadingFields = fields.slice(0, equalityFields.length);
  return (
    isEqual(sortBy(leadingFields, ['fieldPath']), sortBy(equalityFields, ['fieldPath'])) &&
    isEqual(fields.slice(equalityFields.length), orderFields)
  );
}
