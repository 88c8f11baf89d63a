import { randomUUID } from 'node:crypto';
import type { PushGateway, PushMessage, PushResult } from '@cavalletto/domain/notices/push';
import { applyFaults, type Faults } from './faults';

export interface SentPush extends PushMessage {
  token: string;
  sentAt: number;
}

type SentPushHandler = (push: SentPush) => void;

/** Records messages in memory, and fails or delays as `faults` says. */
export class FakePushGateway implements PushGateway {
  readonly sentPushes: SentPush[] = [];
  faults: Faults = {};
  private readonly unregisteredTokens = new Set<string>();
  private readonly handlers = new Set<SentPushHandler>();

  registerDevice(): Promise<string> {
    return Promise.resolve(`fake:${randomUUID()}`);
  }

  unregisterDevice(token: string): void {
    this.unregisteredTokens.add(token);
  }

  async send(token: string, message: PushMessage): Promise<PushResult> {
    await applyFaults(this.faults);
    if (this.unregisteredTokens.has(token)) return 'unregistered';
    const push = { ...message, token, sentAt: Date.now() };
    this.sentPushes.push(push);
    for (const handler of this.handlers) handler(push);
    return 'sent';
  }

  onReceive(handler: SentPushHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }
}
