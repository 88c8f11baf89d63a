import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

export function assertCommandInstalled(command: string, remedy: string): void {
  if (spawnSync('which', [command]).status !== 0) {
    throw new Error(`Command "${command}" is not on PATH: ${remedy}`);
  }
}

export async function assertPortFree(
  serviceName: string,
  port: number,
  host: string,
): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} (${serviceName}) is in use: stop its process, or set EXPO_PUBLIC_PORT_OFFSET=100 to shift every port.`,
    );
  }
  await once(server.close(), 'close');
}
