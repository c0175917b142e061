import {
  appendFileSync,
  copyFileSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { expect, test, vi } from 'vitest'
import { encodeWithSox } from '../engine/support/referenceTools'
import { connectServices } from '../support/connectServices'
import { storeTake } from '../support/storeTake'
import { startLibrary } from './startLibrary'

function writeForeignAudio(path, channels = 1) {
  return encodeWithSox(
    path,
    { sampleRateHz: 44100, bitDepth: 16, channels },
    new Float32Array(44100 * channels)
  )
}

test('a launch lists once, reads once and probes no claimed file', async () => {
  const { phone, launchApp } = await startLibrary()
  await storeTake(phone, { name: 'Second' })
  const services = connectServices(phone)
  const listDirectory = vi.spyOn(services.fileStore, 'listDirectory')
  const readTextFiles = vi.spyOn(services.fileStore, 'readTextFiles')
  const probeFile = vi.spyOn(services.audioEngine, 'probeFile')
  await launchApp(services)
  const { recordings } = phone.sandbox.directories
  expect(
    listDirectory.mock.calls.filter(([path]) => path === recordings)
  ).toHaveLength(1)
  expect(readTextFiles).toHaveBeenCalledOnce()
  expect(probeFile).not.toHaveBeenCalled()
})

test('a file deleted while the app is in the background is marked missing on return', async () => {
  const { phone, take, audioPath, launchApp } = await startLibrary()
  const { getLibrary } = await launchApp()
  await phone.updateWorld({ foregroundApp: 'files' })
  rmSync(audioPath)
  await phone.updateWorld({ foregroundApp: 'baretake' })
  await expect.poll(() => [...getLibrary().missingTakeIds]).toEqual([take.id])
})

test('Remove deletes the JSON of a missing file', async () => {
  const { take, audioPath, launchApp, listFileNames } = await startLibrary()
  rmSync(audioPath)
  const { getLibrary } = await launchApp()
  await getLibrary().removeMissingTake(take.id)
  expect(listFileNames()).toEqual([])
})

test('Remove keeps a take whose file has come back', async () => {
  const { take, audioPath, getPath, launchApp } = await startLibrary()
  renameSync(audioPath, getPath('.away'))
  const { getLibrary } = await launchApp()
  renameSync(getPath('.away'), audioPath)
  await getLibrary().removeMissingTake(take.id)
  expect(getLibrary().takes).toEqual([take])
})

test.each(['wav', 'flac', 'alac', 'aac'])(
  'a %s file renamed outside is found again',
  async (container) => {
    const { take, audioPath, getPath, launchApp } = await startLibrary({
      container,
    })
    renameSync(audioPath, getPath(`Moved ${take.filePath}`))
    const { getLibrary } = await launchApp()
    expect(getLibrary().takes).toEqual([
      { ...take, filePath: `Moved ${take.filePath}` },
    ])
  }
)

test('two copies of a renamed file are not a unique match, and each gets a row', async () => {
  const { take, audioPath, getPath, launchApp } = await startLibrary()
  copyFileSync(audioPath, getPath('A.wav'))
  renameSync(audioPath, getPath('B.wav'))
  const { getLibrary } = await launchApp()
  expect([...getLibrary().missingTakeIds]).toEqual([take.id])
  expect(new Set(getLibrary().takes.map(({ id }) => id)).size).toBe(3)
})

test('a file that a tag editor extended stays with its take', async () => {
  const { take, audioPath, launchApp } = await startLibrary()
  appendFileSync(audioPath, 'JUNK\0\0\0\0')
  const { getLibrary } = await launchApp()
  expect(getLibrary().takes).toEqual([
    { ...take, fileSizeBytes: take.fileSizeBytes + 8 },
  ])
})

test('audio whose JSON is gone gets its id, date, mic and length back from its tags', async () => {
  const { take, jsonPath, launchApp } = await startLibrary({
    container: 'flac',
  })
  rmSync(jsonPath)
  const { getLibrary } = await launchApp()
  expect(getLibrary().takes).toMatchObject([
    {
      id: take.id,
      name: 'Take',
      createdAt: take.createdAt,
      durationMs: 1000,
      segments: [{ inputType: 'builtInBack' }],
    },
  ])
})

test('audio from another program gets a row and is not modified', async () => {
  const { getPath, launchApp } = await startLibrary()
  await writeForeignAudio(getPath('Cats.flac'))
  const bytes = readFileSync(getPath('Cats.flac'))
  const { getLibrary } = await launchApp()
  expect(getLibrary().takes).toContainEqual(
    expect.objectContaining({
      name: 'Cats',
      container: 'flac',
      durationMs: 1000,
    })
  )
  expect(readFileSync(getPath('Cats.flac')).equals(bytes)).toBe(true)
})

test('audio from another program keeps its row when renamed outside', async () => {
  const { getPath, launchApp } = await startLibrary()
  await writeForeignAudio(getPath('Cats.wav'))
  const { getLibrary } = await launchApp()
  renameSync(getPath('Cats.wav'), getPath('Dogs.wav'))
  await getLibrary().refreshTakes()
  expect(
    getLibrary().takes.filter(({ name }) => name !== 'Take')
  ).toMatchObject([{ name: 'Cats', filePath: 'Dogs.wav' }])
})

test('audio from another program keeps its row when edited in place', async () => {
  const { getPath, launchApp } = await startLibrary()
  await writeForeignAudio(getPath('Cats.wav'))
  const { getLibrary } = await launchApp()
  await writeForeignAudio(getPath('Cats.wav'), 2)
  await getLibrary().refreshTakes()
  expect(
    getLibrary().takes.filter(({ name }) => name === 'Cats')
  ).toMatchObject([{ channels: 2 }])
})

test('other audio under the name of a recorded take does not inherit its mics', async () => {
  const { take, audioPath, launchApp } = await startLibrary()
  await writeForeignAudio(audioPath)
  const { takes, missingTakeIds } = (await launchApp()).getLibrary()
  expect([...missingTakeIds]).toEqual([take.id])
  expect(takes.filter(({ id }) => id !== take.id)).toMatchObject([
    { filePath: 'Take.wav', segments: [] },
  ])
})

test('three-channel audio is skipped with its cause', async () => {
  const { getPath, launchApp } = await startLibrary()
  await writeForeignAudio(getPath('Surround.wav'), 3)
  const { getLibrary } = await launchApp()
  expect(getLibrary().skippedFiles).toMatchObject([
    { fileName: 'Surround.wav', error: { code: 'unsupportedChannels' } },
  ])
})

test('subdirectories are not read', async () => {
  const { take, getPath, launchApp } = await startLibrary()
  mkdirSync(getPath('Old'))
  await writeForeignAudio(getPath('Old/Cats.wav'))
  const { getLibrary } = await launchApp()
  expect(getLibrary()).toMatchObject({ takes: [take], skippedFiles: [] })
})

test.each([
  ['truncated', (json) => Buffer.from(json.slice(0, 100))],
  ['binary', () => Buffer.from([0xff, 0xfe, 0, 0xc3])],
  [
    'newer-version',
    (json) => Buffer.from(json.replace('"version":1', '"version":2')),
  ],
])(
  'a %s JSON is preserved, and every audio file keeps a row',
  async (_kind, damageJson) => {
    const { phone, jsonPath, getPath, launchApp, listFileNames } =
      await startLibrary()
    await storeTake(phone, { name: 'Other' })
    const damagedBytes = damageJson(readFileSync(jsonPath, 'utf8'))
    writeFileSync(jsonPath, damagedBytes)
    const { getLibrary } = await launchApp()
    expect(
      getLibrary()
        .takes.map(({ name }) => name)
        .sort()
    ).toEqual(['Other', 'Take'])
    const preservedName = listFileNames().find((name) =>
      name.endsWith('.unreadable')
    )
    expect(readFileSync(getPath(preservedName))).toEqual(damagedBytes)
  }
)

test('the user is told about an unreadable JSON', async () => {
  const { jsonPath, launchApp } = await startLibrary()
  writeFileSync(jsonPath, '')
  const { toasts } = await launchApp()
  expect(toasts.getState().toasts[0].message).toContain(
    'details of 1 recording could not be read'
  )
})
