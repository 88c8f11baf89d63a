import type { BuildOptions } from 'esbuild';
import backendManifest from '../backend/package.json';

/** Bundles `domain/` in, because a deploy uploads no sibling workspace. */
export function getFunctionsBuildOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(backendManifest.dependencies),
    logLevel: 'warning',
  };
}
