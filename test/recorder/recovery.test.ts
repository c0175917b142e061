import {
  appendFileSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { INPUT_IDS, launchApp } from './RecorderApp'

/** Kills the app just before its next call of `method`, and resolves once it has relaunched. */
function killBeforeCall(app, serviceName, method) {
  return new Promise((resolve) => {
    app.stores.services[serviceName][method] = () => {
      resolve(app.forceClose())
      return new Promise(() => {})
    }
  })
}

test.each(['wav', 'flac', 'alac'])(
  'a killed %s take is recovered with the length of its audio',
  async (defaultContainer) => {
    const app = await launchApp({}, { defaultContainer })
    await app.startTake(3000)
    await app.waitForFramesOnDisk(3 * 48000)
    await app.forceClose()
    const [take] = app.takes
    expect(app.recorder.recoveredTakeIds).toEqual([take.id])
    expect(take.status).toBe('recovered')
    expect(take.durationMs).toBeGreaterThanOrEqual(3000)
    expect(await app.decodeTake(take)).toHaveLength(take.frameCount)
  }
)

test('recovery keeps the mic log despite a torn journal line', async () => {
  const app = await launchApp(
    { hasEarbuds: true },
    { selectedInputId: INPUT_IDS.earbuds }
  )
  await app.startTake()
  await app.unplugEarbuds()
  await app.phone.fastForward(1000)
  await app.phone.killApp()
  appendFileSync(
    app.stores.takes.getState().getJournalPath(app.takes[0].id),
    '{"type":"segm'
  )
  await app.forceClose()
  const [take] = app.takes
  expect(take.notes).toContain('switched from Earbuds to Bottom mic')
  expect(take.segments[1].endMs).toBe(take.durationMs)
})

test('a killed take without its journal still names its mic', async () => {
  const app = await launchApp()
  await app.startTake()
  await app.phone.killApp()
  rmSync(app.stores.takes.getState().getJournalPath(app.takes[0].id))
  await app.forceClose()
  const [{ segments, durationMs }] = app.takes
  expect(segments).toMatchObject([
    { inputName: 'Bottom mic', endMs: durationMs },
  ])
})

test('a killed take is recovered after the system clears the cache', async () => {
  const app = await launchApp()
  await app.startTake(2000)
  await app.waitForFramesOnDisk(48000)
  await app.phone.killApp()
  rmSync(app.phone.sandbox.directories.cache, { recursive: true })
  await app.forceClose()
  expect(app.takes).toMatchObject([{ status: 'recovered' }])
  expect((await app.decodeTake(app.takes[0])).length).toBeGreaterThan(48000)
})

test('a killed take whose audio was removed is marked missing, not announced', async () => {
  const app = await launchApp()
  await app.startTake()
  await app.phone.killApp()
  const [take] = app.takes
  rmSync(app.getAudioPath(take))
  await app.forceClose()
  expect([...app.stores.takes.getState().missingTakeIds]).toEqual([take.id])
  expect(app.recorder.recoveredTakeIds).toEqual([])
})

test('a second launch leaves a recovered take as it is', async () => {
  const app = await launchApp()
  await app.startTake()
  await app.forceClose()
  const { takes } = app
  await app.forceClose()
  expect(app.takes).toEqual(takes)
  expect(app.recorder.recoveredTakeIds).toEqual([])
})

test.each([
  ['audioEngine', 'stopTake', 'recovered'],
  ['fileStore', 'writeTextFile', 'recovered'],
  ['audioEngine', 'writeTags', 'complete'],
])(
  'a kill during Stop, before %s.%s, leaves one %s take',
  async (serviceName, method, status) => {
    const app = await launchApp()
    await app.startTake()
    const relaunch = killBeforeCall(app, serviceName, method)
    void app.recorder.stopTake()
    await relaunch
    expect(app.takes).toMatchObject([{ status }])
    expect(await app.decodeTake(app.takes[0])).toHaveLength(
      app.takes[0].frameCount
    )
  }
)

test('a kill before the markers are written leaves them to the next launch', async () => {
  const app = await launchApp()
  await app.startTake()
  await app.recorder.pauseTake()
  const relaunch = killBeforeCall(app, 'audioEngine', 'writeTags')
  void app.recorder.stopTake()
  await relaunch
  const { tags } = await app.stores.services.audioEngine.probeFile(
    app.getAudioPath(app.takes[0])
  )
  expect(tags.markers).toMatchObject([{ label: 'paused' }])
})

test('a kill before the audio file exists leaves no empty take', async () => {
  const app = await launchApp()
  const relaunch = killBeforeCall(app, 'audioEngine', 'startTake')
  void app.recorder.startTake()
  await relaunch
  expect(app.takes).toEqual([])
})

test('an unreadable take is kept, and does not stop the recovery of another', async () => {
  const app = await launchApp()
  await app.startTake()
  await app.phone.killApp()
  const damagedPath = app.getAudioPath(app.takes[0])
  writeFileSync(damagedPath, 'not audio')
  await app.forceClose()
  // The damaged take is the newest, so that recovery meets it first.
  await app.phone.updateWorld({ clockOffsetMs: -3_600_000 })
  await app.startTake()
  await app.forceClose()
  expect(app.takes.map(({ status }) => status)).toEqual([
    'recording',
    'recovered',
  ])
  expect(app.toastText).toContain('could not be recovered')
  expect(readFileSync(damagedPath, 'utf8')).toBe('not audio')
})

test.each([
  ['flac', 'Kept.flac'],
  ['alac', 'Kept.m4a'],
])(
  'a killed %s take that was renamed in the file browser is recovered',
  async (defaultContainer, filePath) => {
    const app = await launchApp({}, { defaultContainer })
    await app.startTake(2000)
    await app.phone.killApp()
    const [killedTake] = app.takes
    renameSync(
      app.getAudioPath(killedTake),
      join(app.phone.sandbox.directories.recordings, filePath)
    )
    await app.forceClose()
    expect(app.takes).toMatchObject([
      { id: killedTake.id, status: 'recovered', filePath },
    ])
    expect(await app.decodeTake(app.takes[0])).toHaveLength(
      app.takes[0].frameCount
    )
  }
)

test('a take whose save was postponed is recovered at the next launch', async () => {
  const app = await launchApp()
  await app.startTake()
  await app.phone.updateWorld({ writeError: 'ioFailed' })
  await expect.poll(() => app.recorder.phase).toBe('saveFailed')
  app.recorder.postponeSave()
  await app.phone.updateWorld({ writeError: null })
  await app.forceClose()
  expect(app.takes).toMatchObject([{ status: 'recovered' }])
})

test('a new JavaScript runtime reattaches to the running take', async () => {
  const app = await launchApp()
  app.takeInput.setMeasurementMode(true)
  await app.startTake()
  await app.launchJavaScript()
  expect(app.recorder).toMatchObject({
    phase: 'recording',
    recoveredTakeIds: [],
  })
  expect(app.takeInput.measurementMode).toBe(true)
  await expect
    .poll(() => app.takeInput.meter.getState().channels)
    .toHaveLength(1)
  expect((await app.stopTake()).status).toBe('complete')
})

test('a take that stopped while JavaScript was absent is saved and says why', async () => {
  const app = await launchApp()
  await app.startTake()
  app.stores.stopStores()
  await app.phone.updateWorld({ freeBytes: 40e6 })
  await expect.poll(() => app.openMicIds).toEqual([])
  await app.launchJavaScript()
  await expect.poll(() => app.takes).toMatchObject([{ status: 'complete' }])
  expect(app.toastText).toBe('Stopped: storage was almost full')
})

test('a running take whose JSON was removed is still saved with its segments', async () => {
  const app = await launchApp()
  await app.startTake()
  const [{ id }] = app.takes
  rmSync(join(app.phone.sandbox.directories.recordings, `.${id}.json`))
  await app.launchJavaScript()
  await app.stopTake()
  expect(app.takes).toMatchObject([
    { id, status: 'complete', segments: [{ sourceSampleRateHz: 48000 }] },
  ])
})
