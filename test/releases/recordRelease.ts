// `npm run record:release` stores what the current version writes, for releases.test.ts.
import { cpSync, existsSync, writeFileSync } from 'node:fs'
import { millisecondsInHour } from 'date-fns/constants'
import { expect, test } from 'vitest'
import { version } from '../../package.json'
import { INPUT_IDS, launchApp } from '../recorder/RecorderApp'
import { getReleasePaths, hashSamples } from './releaseFiles'

const TAKE_DURATION_MS = 200

function writeJson(path, value) {
  writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`)
}

/** Also advances the date, so that the next take is the newest. */
async function prepareTake(app, settings) {
  const { clockOffsetMs } = app.phone.getState().world
  await app.phone.updateWorld({
    clockOffsetMs: clockOffsetMs + millisecondsInHour,
  })
  await app.updateSettings(settings)
}

async function recordTake(app, settings) {
  await prepareTake(app, settings)
  const take = await app.recordTake(TAKE_DURATION_MS)
  await app.waitForTags()
  return take
}

async function recordKilledTake(app, settings) {
  await prepareTake(app, settings)
  await app.startTake(TAKE_DURATION_MS)
  await app.waitForFramesOnDisk(8000)
  await app.phone.killApp()
}

async function recordTakeWithMicSwitch(app, settings) {
  await app.phone.updateWorld({ hasEarbuds: true })
  await app.stores.inputs.list.getState().refreshInputs()
  await prepareTake(app, { ...settings, selectedInputId: INPUT_IDS.earbuds })
  await app.startTake(TAKE_DURATION_MS)
  await app.unplugEarbuds()
  await app.recorder.pauseTake()
  await app.recorder.resumeTake()
  await app.phone.fastForward(TAKE_DURATION_MS)
  const take = await app.stopTake()
  await app.waitForTags()
  return take
}

/** Each step keeps the settings of the one before it. The app ends up killed during a take. */
async function recordLibrary(app) {
  const { renameTake, updateTake, deleteTake } = app.stores.takes.getState()

  const switchedTake = await recordTakeWithMicSwitch(app, {
    defaultContainer: 'flac',
    defaultBitDepth: 16,
  })
  await renameTake(switchedTake.id, 'Mic switch')
  await app.stores.trim.getState().saveTrimAsNew(app.takes[0], {
    fromFrame: switchedTake.segments[1].startFrame - 4800,
    toFrame: switchedTake.segments[1].startFrame + 4800,
  })

  const favouriteTake = await recordTake(app, {
    defaultContainer: 'wav',
    defaultSampleRateHz: 44100,
    selectedInputId: INPUT_IDS.back,
    measurementModeDefault: true,
  })
  await renameTake(favouriteTake.id, 'Forêt 森 🐦 A/B')
  await updateTake(favouriteTake.id, {
    favourite: true,
    notes: 'Mésange à 3 m\n"Second" line',
  })

  const deletedTake = await recordTake(app, {
    defaultContainer: 'aac',
    defaultBitrateKbps: 96,
    measurementModeDefault: false,
  })
  await renameTake(deletedTake.id, 'Deleted')
  await deleteTake(deletedTake.id)

  await recordTake(app, {
    defaultContainer: 'alac',
    defaultSampleRateHz: 96000,
    defaultBitDepth: 24,
    preferStereo: true,
    nameByStreet: true,
  })
  await expect.poll(() => app.takes[0].name).toBe('Mill Lane')

  await recordKilledTake(app, { defaultContainer: 'flac', preferStereo: false })
  await app.forceClose()
  await app.stores.takes.getState().renameTake(app.takes[0].id, 'Recovered')

  // No setting ends on its default, which would hide a failure to read it.
  await recordKilledTake(app, {
    defaultContainer: 'alac',
    defaultSampleRateHz: 44100,
    defaultBitDepth: 16,
    preferStereo: true,
    monoSourceChannel: 'right',
    measurementModeDefault: true,
  })
}

async function describeAudio(app, take) {
  const { probeFile } = app.stores.services.audioEngine
  const { tags } = await probeFile(app.getAudioPath(take))
  // AAC decoders differ in their last bits.
  const sampleHash =
    take.container === 'aac' ? null : hashSamples(await app.decodeTake(take))
  return { tags, sampleHash }
}

test(`records the library of release ${version}`, async () => {
  const paths = getReleasePaths(version)
  expect(existsSync(paths.directory), `${paths.directory} exists`).toBe(false)

  const app = await launchApp({
    clockOffsetMs: -12 * millisecondsInHour,
    soundPosition: 'back',
    hasNoiseFloor: false,
  })
  await recordLibrary(app)
  const { directories, systemDirectory } = app.phone.sandbox
  cpSync(directories.recordings, paths.documents, {
    recursive: true,
    filter: (path) => path !== systemDirectory,
  })

  await app.forceClose()
  const { clock, keyValueStorage } = app.stores.services
  writeJson(paths.storedItems, {
    settings: await keyValueStorage.getItem('settings'),
  })
  writeJson(paths.expected, {
    launchedAt: clock.getCurrentDate(),
    settings: app.stores.settings.getState().settings,
    recoveredTakeIds: app.recorder.recoveredTakeIds,
    takes: await Promise.all(
      app.takes.map(async (take) => ({
        take,
        ...(await describeAudio(app, take)),
      }))
    ),
  })
})
