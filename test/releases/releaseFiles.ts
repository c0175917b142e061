import { createHash } from 'node:crypto'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { getSampleBytes } from '../engine/support/samples'

export const RELEASES_DIRECTORY = fileURLToPath(new URL('.', import.meta.url))

export function getReleasePaths(version: string) {
  const directory = join(RELEASES_DIRECTORY, version)
  return {
    directory,
    /** The recordings directory, as the release left it. */
    documents: join(directory, 'documents'),
    /** Its AsyncStorage values, by key. */
    storedItems: join(directory, 'storedItems.json'),
    /** What the release itself found at its next launch. */
    expected: join(directory, 'expected.json'),
  }
}

export function hashSamples(samples: Float32Array): string {
  return createHash('sha256').update(getSampleBytes(samples)).digest('hex')
}
