import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'
import type { KeyValueStorage } from '@/services/KeyValueStorage'

/** One file for each key. The I/O is synchronous so that writes apply in call order. */
export function createKeyValueStorage(directory: string): KeyValueStorage {
  function getItemPath(key: string): string {
    return join(directory, `${encodeURIComponent(key)}.value`)
  }

  return {
    async getItem(key) {
      const path = getItemPath(key)
      return existsSync(path) ? readFileSync(path, 'utf8') : null
    },

    async setItem(key, value) {
      const path = getItemPath(key)
      mkdirSync(directory, { recursive: true })
      writeFileSync(`${path}.tmp`, value)
      renameSync(`${path}.tmp`, path)
    },
  }
}
