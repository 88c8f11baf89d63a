import { randomUUID } from 'node:crypto';
import { findPrerequisiteCycle } from '@cavalletto/domain/modules/prerequisites';
import type { Module } from '@cavalletto/domain/modules/types';
import { compact, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { requireRecords } from '../../common/records';

type GraphNode = Pick<Module, 'id' | 'code' | 'prerequisiteIds'>;

/** The part of the prerequisite graph that a chunk touches, with its accepted rows applied. */
export class PrerequisiteGraph {
  private readonly nodesById = new Map<string, GraphNode>();
  private readonly idsByCode = new Map<string, string>();

  constructor(private readonly transaction?: Transaction) {}

  setModule(node: GraphNode): void {
    this.nodesById.set(node.id, node);
    this.idsByCode.set(node.code, node.id);
  }

  /** Adds a module that an earlier chunk will create. */
  addPendingModule(code: string): void {
    this.setModule({ id: randomUUID(), code, prerequisiteIds: [] });
  }

  findId(code: string): string | undefined {
    return this.idsByCode.get(code);
  }

  listCodes(ids: string[]): string[] {
    return compact(ids.map((id) => this.nodesById.get(id)?.code));
  }

  async loadModules(ids: string[]): Promise<void> {
    const unreadIds = uniq(ids).filter((id) => !this.nodesById.has(id));
    const modules = await requireRecords('modules', unreadIds, this.transaction);
    for (const module of modules) this.setModule(module);
  }

  /** Returns the codes of the cycle that saving `node` would close, or null. */
  async findCycle(node: GraphNode): Promise<string[] | null> {
    const reachableNodes = new Map<string, GraphNode>();
    let frontier = [node];
    while (frontier.length > 0) {
      for (const frontierNode of frontier) reachableNodes.set(frontierNode.id, frontierNode);
      const prerequisiteIds = uniq(
        frontier.flatMap((frontierNode) => frontierNode.prerequisiteIds),
      );
      const nextIds = prerequisiteIds.filter((id) => !reachableNodes.has(id));
      await this.loadModules(nextIds);
      frontier = compact(nextIds.map((id) => this.nodesById.get(id)));
    }
    const cycle = findPrerequisiteCycle(node.id, reachableNodes);
    return cycle && this.listCodes(cycle);
  }
}
