import { appendFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { CONTAINERS } from '@/types/audioFormat'
import { probeWithFfprobe } from '../engine/support/referenceTools'
import { INPUT_IDS, launchApp } from './RecorderApp'

async function killTake(app) {
  await app.phone.killApp()
  const [take] = app.takes
  const { recordings } = app.phone.sandbox.directories
  return {
    app,
    takeId: take.id,
    audioPath: app.getAudioPath(take),
    jsonPath: join(recordings, `.${take.id}.json`),
    journalPath: join(recordings, `.${take.id}.journal`),
  }
}

async function recordKilledTake(defaultContainer) {
  const app = await launchApp({}, { defaultContainer })
  await app.startTake(2500)
  await app.waitForFramesOnDisk(72000)
  return killTake(app)
}

test.each(CONTAINERS)(
  'a killed %s take with a damaged JSON is recovered and announced',
  async (container) => {
    const { app, takeId, jsonPath } = await recordKilledTake(container)
    writeFileSync(jsonPath, '{"vers')
    await app.forceClose()
    expect(app.takes).toMatchObject([{ id: takeId, status: 'recovered' }])
    expect(app.recorder.recoveredTakeIds).toEqual([takeId])
  }
)

test.each(CONTAINERS)(
  'a killed %s take without its JSON and journal gets a header with its length',
  async (container) => {
    const { app, audioPath, jsonPath, journalPath } =
      await recordKilledTake(container)
    rmSync(jsonPath)
    rmSync(journalPath)
    await app.forceClose()
    const [take] = app.takes
    expect(take.status).toBe('recovered')
    expect(take.frameCount).toBeGreaterThan(72000)
    const { stream } = await probeWithFfprobe(audioPath)
    expect(stream.duration_ts).toBe(take.frameCount)
  }
)

test('a killed take without its JSON gets its mic log from the journal', async () => {
  const app = await launchApp(
    { hasEarbuds: true },
    { selectedInputId: INPUT_IDS.earbuds, defaultContainer: 'alac' }
  )
  await app.startTake()
  await app.unplugEarbuds()
  await app.phone.fastForward(1000)
  rmSync((await killTake(app)).jsonPath)
  await app.forceClose()
  expect(app.takes[0].segments).toMatchObject([
    { inputName: 'Earbuds' },
    { inputName: 'Bottom mic' },
  ])
})

test.each(CONTAINERS)(
  'a finished %s take without its JSON is unmodified and not called recovered',
  async (defaultContainer) => {
    const app = await launchApp({}, { defaultContainer })
    await app.recordTake()
    await app.waitForTags()
    const { audioPath, jsonPath } = await killTake(app)
    const bytes = readFileSync(audioPath)
    rmSync(jsonPath)
    await app.forceClose()
    expect(app.takes).toMatchObject([{ status: 'complete' }])
    expect(readFileSync(audioPath).equals(bytes)).toBe(true)
  }
)

test.each(['wav', 'flac', 'alac'])(
  'a %s file that is being copied in is not repaired',
  async (defaultContainer) => {
    const app = await launchApp({}, { defaultContainer })
    const take = await app.recordTake()
    await app.waitForTags()
    const bytes = readFileSync(app.getAudioPath(take))
    await app.stores.takes.getState().discardTake(take.id)
    const copyPath = app.getAudioPath(take)
    writeFileSync(copyPath, bytes.subarray(0, 30_000))
    const { audioEngine } = app.stores.services
    const { probeFile } = audioEngine
    audioEngine.probeFile = (path) =>
      probeFile(path).finally(() =>
        appendFileSync(copyPath, bytes.subarray(30_000, 40_000))
      )
    await app.stores.takes.getState().refreshTakes()
    expect(readFileSync(copyPath).equals(bytes.subarray(0, 40_000))).toBe(true)
  }
)

test('the M4A file of a paused take without its JSON is not listed as damaged', async () => {
  const app = await launchApp({}, { defaultContainer: 'alac' })
  await app.startTake()
  await app.recorder.pauseTake()
  const { recordings } = app.phone.sandbox.directories
  rmSync(join(recordings, `.${app.takes[0].id}.json`))
  await app.launchJavaScript()
  expect(app.stores.takes.getState().skippedFiles).toEqual([])
})
