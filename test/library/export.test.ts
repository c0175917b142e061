import { basename } from 'node:path'
import { expect, test } from 'vitest'
import { createAudioFormat } from '@/features/formats/createAudioFormat'
import {
  decodeWithFfmpeg,
  probeWithFfprobe,
} from '../engine/support/referenceTools'
import { findMismatch } from '../engine/support/samples'
import { buildSegment, EARBUDS } from '../support/buildTake'
import { startLibrary } from './startLibrary'

async function startExport(takeFields = {}) {
  const library = await startLibrary(takeFields)
  const app = await library.launchApp()

  async function exportAs(options, destination = 'share') {
    const format = createAudioFormat(
      {
        container: 'wav',
        sampleRateHz: 48000,
        bitDepth: 24,
        bitrateKbps: 128,
        ...options,
      },
      1
    )
    await app.exporter.getState().exportTake(library.take, format, destination)
    return app.services.fileSharing.files.at(-1)
  }
  return { ...library, ...app, exportAs }
}

test.each([
  ['wav', 'A_B.wav', 'audio/x-wav', 'pcm_s24le'],
  ['flac', 'A_B.flac', 'audio/flac', 'flac'],
  ['alac', 'A_B.m4a', 'audio/mp4', 'alac'],
  ['aac', 'A_B.m4a', 'audio/mp4', 'aac'],
])(
  'a %s export is shared as %s with the type %s',
  async (container, fileName, mimeType, codecName) => {
    const { exportAs } = await startExport({ name: 'A/B' })
    const file = await exportAs({ container })
    expect({ ...file, path: basename(file.path) }).toEqual({
      path: fileName,
      fileName,
      mimeType,
    })
    expect((await probeWithFfprobe(file.path)).stream.codec_name).toBe(
      codecName
    )
  }
)

test('lossless to lossless at the same rate and depth is bit-exact', async () => {
  const { audioPath, exportAs } = await startExport({ container: 'alac' })
  const { path } = await exportAs({ container: 'flac' })
  expect(
    findMismatch(
      await decodeWithFfmpeg(path),
      await decodeWithFfmpeg(audioPath)
    )
  ).toBeNull()
})

test('a mic switch is a marker inside the export, at its time in the new rate', async () => {
  const { exportAs } = await startExport({
    segments: [buildSegment(), buildSegment({ ...EARBUDS, startMs: 500 })],
  })
  const { path } = await exportAs({ sampleRateHz: 44100 })
  expect((await probeWithFfprobe(path)).chapters).toMatchObject([
    { start: 22050, tags: { title: 'switched from Back mic to Earbuds' } },
  ])
})

test('an export has an id of its own', async () => {
  const { take, services, exportAs } = await startExport()
  const { tags } = await services.audioEngine.probeFile(
    (await exportAs({})).path
  )
  expect(tags.takeId).toHaveLength(36)
  expect(tags.takeId).not.toBe(take.id)
})

test('a dismissed save dialog is not reported as saved', async () => {
  const { services, toasts, exporter, exportAs } = await startExport()
  services.fileSharing.saveResult = 'cancelled'
  await exportAs({}, 'files')
  expect(exporter.getState().job.state).toBe('cancelled')
  expect(toasts.getState().toasts).toEqual([])
})

test('sharing after saving reuses the converted file', async () => {
  const { exportAs } = await startExport()
  expect(await exportAs({}, 'files')).toEqual(await exportAs({}, 'share'))
})

test('a second format replaces the first converted file', async () => {
  const { exportAs, listCachedFileNames } = await startExport()
  await exportAs({ container: 'wav' })
  await exportAs({ container: 'flac' })
  expect(listCachedFileNames()).toEqual(['Take.flac'])
})

test('leaving the screen removes the export', async () => {
  const { exporter, exportAs, listCachedFileNames } = await startExport()
  await exportAs({})
  await exporter.getState().closeExport()
  expect(listCachedFileNames()).toEqual([])
})

test('the next launch removes the export of a killed app', async () => {
  const { phone, exportAs, launchApp, listCachedFileNames } =
    await startExport()
  await exportAs({})
  await phone.forceClose()
  await launchApp()
  expect(listCachedFileNames()).toEqual([])
})

test('a sweep while the share sheet is open leaves the file to the receiver', async () => {
  const { services, exporter, exportAs, listCachedFileNames } =
    await startExport()
  let receivedFileNames
  services.fileSharing.shareFile = async () => {
    await exporter.getState().closeExport()
    receivedFileNames = listCachedFileNames()
  }
  await exportAs({})
  expect(receivedFileNames).toEqual(['Take.wav'])
})

test.each([
  [59, true],
  [61, false],
])(
  '%i minutes after a share on Android, the export exists: %s',
  async (minuteCount, isExpected) => {
    const {
      phone,
      services,
      exporter,
      exportAs,
      launchApp,
      listCachedFileNames,
    } = await startExport()
    services.fileSharing.resolvesBeforeReceiverReads = true
    await exportAs({})
    await exporter.getState().closeExport()
    await phone.updateWorld({ clockOffsetMs: minuteCount * 60_000 })
    await launchApp()
    expect(listCachedFileNames().includes('Take.wav')).toBe(isExpected)
  }
)

test('Cancel opens no dialog and leaves no file', async () => {
  const { services, exporter, exportAs, listCachedFileNames } =
    await startExport()
  services.audioEngine.addEventListener(() =>
    exporter.getState().cancelExport()
  )
  expect(await exportAs({})).toBeUndefined()
  expect(exporter.getState().job.state).toBe('cancelled')
  expect(listCachedFileNames()).toEqual([])
})

test('an export that would use the last 50 MB is refused with its cause', async () => {
  const { phone, toasts, exportAs } = await startExport()
  await phone.updateWorld({ freeBytes: 50_100_000 })
  expect(await exportAs({})).toBeUndefined()
  expect(toasts.getState().toasts.at(-1).message).toContain(
    'not enough free space'
  )
})
