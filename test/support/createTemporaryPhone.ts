import { mkdtempSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { World } from '../../dev/common/world'
import { SimulatedPhone } from '../../dev/phone/SimulatedPhone'
import { Sandbox } from '../../dev/phone/system/Sandbox'

/** A simulated phone in a new temporary directory, and the function that removes both. */
export function createTemporaryPhone(initialWorld: Partial<World>) {
  const directory = mkdtempSync(join(tmpdir(), 'baretake-phone-'))
  const sandbox = new Sandbox({
    documentsDirectory: join(directory, 'documents'),
    temporaryDirectory: directory,
  })
  const phone = new SimulatedPhone(sandbox, initialWorld)

  async function removePhone() {
    await phone.killApp()
    await rm(directory, { recursive: true, force: true, maxRetries: 3 })
  }

  return { phone, removePhone }
}
