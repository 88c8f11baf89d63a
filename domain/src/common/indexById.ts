export function indexById<Model extends { id: string }>(records: Model[]): Map<string, Model> {
  return new Map(records.map((record) => [record.id, record]));
}
