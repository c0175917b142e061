import { readdirSync } from 'node:fs'
import { expect, onTestFinished, test, vi } from 'vitest'
import { EngineError } from '@/services/EngineError'
import { launchStores } from '../../../test/support/launchStores'
import { createScriptedServices } from '../../../test/support/scripted/createScriptedServices'

const TIMESTAMP_NAME = 'Recording 2027-01-02 09.15'

async function launchScriptedApp() {
  const services = createScriptedServices()
  const { takes, recorder, settings } = await launchStores(services)
  const getTake = (takeId) =>
    takes.getState().takes.find(({ id }) => id === takeId)

  async function recordTake() {
    await recorder.getState().startTake()
    services.audioEngine.recordFrames(480)
    await recorder.getState().stopTake()
    // The journal is the last file that saving touches.
    await expect.poll(() => listFileNames().join()).not.toContain('.journal')
    return recorder.getState().lastSavedTakeId
  }

  async function nameByStreet(takeId) {
    await settings.getState().updateSettings({ nameByStreet: true })
    await takes.getState().nameTakeByStreet(takeId)
    return getTake(takeId)
  }

  function listFileNames() {
    return readdirSync(takes.getState().getDirectoryPath())
  }

  return {
    services,
    library: takes.getState(),
    getTake,
    recordTake,
    nameByStreet,
    listFileNames,
  }
}

test('takes of the same minute get the suffixes " 2" and " 3"', async () => {
  const { getTake, recordTake } = await launchScriptedApp()
  const takeIds = [await recordTake(), await recordTake(), await recordTake()]
  expect(takeIds.map((takeId) => getTake(takeId).name)).toEqual([
    TIMESTAMP_NAME,
    `${TIMESTAMP_NAME} 2`,
    `${TIMESTAMP_NAME} 3`,
  ])
})

test('a rename keeps the name as typed and gives the file a portable one', async () => {
  const { library, getTake, recordTake, listFileNames } =
    await launchScriptedApp()
  const takeId = await recordTake()
  await library.renameTake(takeId, 'A/B 12:30?')
  expect(getTake(takeId).name).toBe('A/B 12:30?')
  expect(listFileNames()).toEqual([`.${takeId}.json`, 'A_B 12_30_.wav'])
})

test('names that differ only by case and Unicode form get separate files', async () => {
  const { library, getTake, recordTake } = await launchScriptedApp()
  await library.renameTake(await recordTake(), 'Caf\u00e9')
  const takeId = await recordTake()
  await library.renameTake(takeId, 'cafe\u0301')
  expect(getTake(takeId).filePath).toBe('caf\u00e9 2.wav')
})

test('concurrent changes and a refresh all survive a relaunch', async () => {
  const { services, library, recordTake } = await launchScriptedApp()
  const takeId = await recordTake()
  await Promise.all([
    library.refreshTakes(),
    library.renameTake(takeId, 'Owl'),
    library.updateTake(takeId, { favourite: true }),
    library.refreshTakes(),
    library.updateTake(takeId, { notes: 'Dusk' }),
  ])
  const { takes } = await launchStores(services)
  expect(takes.getState().takes).toMatchObject([
    { name: 'Owl', filePath: 'Owl.wav', favourite: true, notes: 'Dusk' },
  ])
})

test('a change that cannot be written rejects and is not shown', async () => {
  const { services, library, getTake, recordTake } = await launchScriptedApp()
  const takeId = await recordTake()
  services.fileStore.writeTextFile = () =>
    Promise.reject(new EngineError('storageFull', 'ENOSPC'))
  await expect(library.renameTake(takeId, 'Owl')).rejects.toMatchObject({
    code: 'storageFull',
  })
  expect(getTake(takeId).name).toBe(TIMESTAMP_NAME)
})

test('a directory that cannot be listed is reported as a failure, not as empty', async () => {
  const services = createScriptedServices()
  services.fileStore.listDirectory = () =>
    Promise.reject(new EngineError('ioFailed', 'EIO'))
  const { takes } = await launchStores(services)
  expect(takes.getState().loadStatus).toBe('failed')
})

test('the second take in a street gets the suffix " 2"', async () => {
  const { recordTake, nameByStreet } = await launchScriptedApp()
  const [firstId, secondId] = [await recordTake(), await recordTake()]
  await nameByStreet(firstId)
  expect(await nameByStreet(secondId)).toMatchObject({
    name: 'Mill Lane 2',
    filePath: 'Mill Lane 2.wav',
    streetName: 'Mill Lane',
  })
})

test.each([
  { permission: 'denied' },
  { streetName: null },
  { positionAgeMs: 601_000 },
  { accuracyMeters: 2000 },
])('with %o the take keeps its timestamp name', async (script) => {
  const { services, recordTake, nameByStreet } = await launchScriptedApp()
  Object.assign(services.streetLookup, script)
  expect(await nameByStreet(await recordTake())).toMatchObject({
    name: TIMESTAMP_NAME,
    streetName: null,
  })
})

test('the street lookup times out after 5 s', async () => {
  const { services, recordTake, nameByStreet } = await launchScriptedApp()
  const takeId = await recordTake()
  vi.useFakeTimers()
  onTestFinished(() => vi.useRealTimers())
  services.streetLookup.streetName = new Promise((resolve) =>
    setTimeout(resolve, 5001, 'Mill Lane')
  )
  const naming = nameByStreet(takeId)
  await vi.advanceTimersByTimeAsync(6000)
  expect((await naming).name).toBe(TIMESTAMP_NAME)
})

test('a late street lookup does not replace a typed name', async () => {
  const { services, library, recordTake, nameByStreet } =
    await launchScriptedApp()
  const takeId = await recordTake()
  services.streetLookup.streetName = library
    .renameTake(takeId, 'Owl')
    .then(() => 'Mill Lane')
  expect(await nameByStreet(takeId)).toMatchObject({
    name: 'Owl',
    streetName: 'Mill Lane',
  })
})

test('no position is read while street naming is off', async () => {
  const { services, library, recordTake } = await launchScriptedApp()
  const getLastPosition = vi.spyOn(services.streetLookup, 'getLastPosition')
  await library.nameTakeByStreet(await recordTake())
  expect(getLastPosition).not.toHaveBeenCalled()
})
