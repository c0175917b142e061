import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import type { Take } from '@/types/take'
import { connectServices } from '../support/connectServices'
import { launchStores } from '../support/launchStores'
import { startSimulatedPhone } from '../support/startSimulatedPhone'
import { storeTake } from '../support/storeTake'

/** A simulated phone that holds one take. The app is not launched yet. */
export async function startLibrary(takeFields: Partial<Take> = {}) {
  const { phone, directories } = startSimulatedPhone()
  return {
    ...(await storeTake(phone, takeFields)),
    phone,
    getPath: (fileName: string) => join(directories.recordings, fileName),
    listFileNames: () => readdirSync(directories.recordings).sort(),
    listCachedFileNames: () =>
      readdirSync(directories.cache, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => entry.name),
    async launchApp(services = connectServices(phone)) {
      const stores = await launchStores(services)
      return { ...stores, getLibrary: stores.takes.getState }
    },
  }
}
