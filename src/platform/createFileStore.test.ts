import { expect, test } from 'vitest'
import { createFileStore } from './createFileStore'

const rejectCall = () => Promise.reject(new Error('EUNSPECIFIED'))
const androidStat = {
  filename: '100% #1.flac',
  type: 'file',
  size: '5000000000',
  lastModified: '1800000000000',
}

test('sizes and times that arrive as strings become numbers', async () => {
  const store = createFileStore({ fs: { lstat: async () => [androidStat] } })
  expect(await store.listDirectory('/recordings')).toEqual([
    {
      name: '100% #1.flac',
      isDirectory: false,
      sizeBytes: 5e9,
      modifiedAtMs: 1.8e12,
    },
  ])
})

test('a file removed during the listing is left out', async () => {
  const store = createFileStore({
    fs: { lstat: async () => [null, androidStat] },
  })
  expect(await store.listDirectory('/recordings')).toHaveLength(1)
})

test('a missing directory lists as empty', async () => {
  const store = createFileStore({
    fs: { lstat: rejectCall, exists: async () => false },
  })
  expect(await store.listDirectory('/cache/exports')).toEqual([])
})

test('an unreadable directory is an error, not an empty list', async () => {
  const store = createFileStore({
    fs: { lstat: rejectCall, exists: async () => true },
  })
  await expect(store.listDirectory('/recordings')).rejects.toMatchObject({
    code: 'ioFailed',
  })
})

test('creating an existing directory succeeds although mkdir rejects', async () => {
  const store = createFileStore({
    fs: { mkdir: rejectCall, isDir: async () => true },
  })
  await expect(store.createDirectory('/cache/exports')).resolves.toBeUndefined()
})

test('a directory that cannot be created is an error', async () => {
  const store = createFileStore({
    fs: { mkdir: rejectCall, isDir: async () => false },
  })
  await expect(store.createDirectory('/cache/exports')).rejects.toMatchObject({
    code: 'ioFailed',
  })
})

test('removing a missing file succeeds although Android rejects', async () => {
  const store = createFileStore({
    fs: { unlink: rejectCall, exists: async () => false },
  })
  await expect(store.removePath('/recordings/a.wav')).resolves.toBeUndefined()
})

test('a file that cannot be removed is an error', async () => {
  const store = createFileStore({
    fs: { unlink: rejectCall, exists: async () => true },
  })
  await expect(store.removePath('/recordings/a.wav')).rejects.toMatchObject({
    code: 'ioFailed',
  })
})
