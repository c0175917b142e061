import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, symlinkSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { ENGINE_DIRECTORY } from '../../scripts/engineDirectory'
import { connectServices } from '../support/connectServices'
import { startSimulatedPhone } from '../support/startSimulatedPhone'
import { startRecording } from './simulatedInputs'

test('engine-host exits when its parent closes stdin', async () => {
  const host = spawn(join(ENGINE_DIRECTORY, 'engine-host'))

  host.stdin.end()

  expect(await once(host, 'exit')).toEqual([0, null])
})

test('a force-close ends the take and releases its input', async () => {
  const { phone } = await startRecording()
  const { processId, openInputs } = phone.getState()
  expect(openInputs).toMatchObject([{ micId: 'bottom' }])

  await phone.forceClose()

  expect(() => process.kill(processId, 0)).toThrow('ESRCH')
  expect(phone.getState().openInputs).toEqual([])
  expect(await connectServices(phone).audioEngine.getActiveTake()).toBeNull()
})

test('the services of a killed app change nothing', async () => {
  const { phone, services } = startSimulatedPhone()
  await phone.forceClose()

  void services.keyValueStorage.setItem('key', 'late')

  expect(await connectServices(phone).keyValueStorage.getItem('key')).toBeNull()
})

test('stored values survive a relaunch and are not listed with the recordings', async () => {
  const { phone, services, directories } = startSimulatedPhone()
  await services.keyValueStorage.setItem('app/settings', 'stored')

  await phone.forceClose()

  const { keyValueStorage, fileStore } = connectServices(phone)
  expect(await keyValueStorage.getItem('app/settings')).toBe('stored')
  expect(await fileStore.listDirectory(directories.recordings)).toEqual([])
})

test('a large Unicode text crosses the pipe unchanged in both directions', async () => {
  const { services, directories } = startSimulatedPhone()
  const path = join(directories.recordings, 'é 🎙.json')
  const text = '"\\\n\0é🎙'.repeat(100_000)

  await services.fileStore.writeTextFile(path, text)

  expect(await services.fileStore.readTextFiles([path])).toEqual([text])
})

test('free space decreases by the bytes written', async () => {
  const { services, directories } = startSimulatedPhone({ freeBytes: 1000 })
  const { recordings } = directories

  await services.fileStore.writeTextFile(join(recordings, 'a'), 'x'.repeat(300))

  expect(await services.audioEngine.getFreeBytes(recordings)).toBe(700)
})

test.each(['storageFull', 'ioFailed'])(
  'a write rejects with the injected %s error',
  async (writeError) => {
    const { services, directories } = startSimulatedPhone({ writeError })
    const path = join(directories.recordings, 'a')

    const write = services.fileStore.writeTextFile(path, 'text')

    await expect(write).rejects.toMatchObject({ code: writeError })
  }
)

test('a stalled write completes once the stall ends', async () => {
  const { phone, services, directories } = startSimulatedPhone({
    isStorageStalled: true,
  })
  const path = join(directories.recordings, 'a')

  const write = services.fileStore.writeTextFile(path, 'text')
  await expect.poll(() => existsSync(`${path}.tmp`)).toBe(true)
  expect(existsSync(path)).toBe(false)

  await phone.updateWorld({ isStorageStalled: false })
  await write
  expect(existsSync(path)).toBe(true)
})

test.each(['/../outside', '-sibling', '/link/outside', '/link/../outside'])(
  'the recordings path followed by "%s" is refused',
  async (suffix) => {
    const { phone, services, directories } = startSimulatedPhone()
    const { recordings } = directories
    symlinkSync(phone.sandbox.receivedDirectory, join(recordings, 'link'))
    const { fileStore } = services
    const path = recordings + suffix
    const message = "outside the app's directories"

    await expect(fileStore.writeTextFile(path, 'x')).rejects.toThrow(message)
    await expect(fileStore.readTextFiles([path])).rejects.toThrow(message)
    await expect(fileStore.removePath(path)).rejects.toThrow(message)
  }
)
