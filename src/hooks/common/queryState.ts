import { mapValues } from 'es-toolkit';

/** `data` is undefined until the cache or the server supplies it. Cached data outlives an error. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
}

export function mapQuery<Data, Mapped>(
  { data, error }: QueryState<Data>,
  mapData: (data: Data) => Mapped | undefined,
): QueryState<Mapped> {
  return { data: data === undefined ? undefined : mapData(data), error };
}

function findError(states: QueryState<unknown>[]): Error | null {
  return states.find(({ error }) => error)?.error ?? null;
}

/** Returns a state that has data once each of `states` has data. */
export function combineQueryList<Data>(states: QueryState<Data>[]): QueryState<Data[]> {
  const pendingStates = states.filter(({ data }) => data === undefined);
  if (pendingStates.length > 0) return { data: undefined, error: findError(pendingStates) };
  return { data: states.map(({ data }) => data as Data), error: findError(states) };
}

/** Like `combineQueryList`, for named states of different types. */
export function combineQueries<Data extends Record<string, unknown>>(states: {
  [Key in keyof Data]: QueryState<Data[Key]>;
}): QueryState<Data> {
  const combined = combineQueryList(Object.values<QueryState<unknown>>(states));
  return mapQuery(combined, () => mapValues(states, ({ data }) => data) as Data);
}
