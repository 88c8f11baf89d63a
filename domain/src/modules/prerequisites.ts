/**
 * Returns a shortest chain of prerequisites that leads from `moduleId` back to it, with `moduleId`
 * at both ends, or null when there is none. The keys can be ids or, in an import, codes.
 */
export function findPrerequisiteCycle(
  moduleId: string,
  modulesById: ReadonlyMap<string, { prerequisiteIds: string[] }>,
): string[] | null {
  // Breadth-first search: a Map's iterator also visits the entries added during the loop.
  const pathsById = new Map([[moduleId, [moduleId]]]);
  for (const [currentId, path] of pathsById) {
    for (const prerequisiteId of modulesById.get(currentId)?.prerequisiteIds ?? []) {
      if (prerequisiteId === moduleId) return [...path, moduleId];
      if (!pathsById.has(prerequisiteId)) pathsById.set(prerequisiteId, [...path, prerequisiteId]);
    }
  }
  return null;
}
