import { fileURLToPath } from 'node:url'
import { expect, test, vi } from 'vitest'
import { createFileSharing } from './createFileSharing'

const file = {
  path: '/cache/100% café #2 🎙.m4a',
  fileName: '100% café #2 🎙.m4a',
  mimeType: 'audio/mp4',
}

function createSaver(saveDocuments) {
  return createFileSharing({
    documentPicker: {
      saveDocuments,
      isErrorWithCode: (error) => 'code' in error,
      errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    },
  })
}

test('saving passes a URL that decodes to the path', async () => {
  const saveDocuments = vi.fn(async () => [{ error: null }])
  await createSaver(saveDocuments).saveFile(file)
  expect(fileURLToPath(saveDocuments.mock.calls[0][0].sourceUris[0])).toBe(
    file.path
  )
})

test('saving copies the file under its name and type', async () => {
  const saveDocuments = vi.fn(async () => [{ error: null }])
  expect(await createSaver(saveDocuments).saveFile(file)).toBe('saved')
  expect(saveDocuments.mock.calls[0][0]).toMatchObject({
    copy: true,
    fileName: file.fileName,
    mimeType: 'audio/mp4',
  })
})

test('a dismissed save dialog is a cancellation', async () => {
  const saver = createSaver(() =>
    Promise.reject({ code: 'OPERATION_CANCELED' })
  )
  expect(await saver.saveFile(file)).toBe('cancelled')
})

test('a save that resolves with an error is a failure', async () => {
  const saver = createSaver(async () => [{ error: 'No data was copied' }])
  await expect(saver.saveFile(file)).rejects.toMatchObject({ code: 'ioFailed' })
})

test('sharing passes a URL that decodes to the path, with its type', async () => {
  const open = vi.fn(async () => ({ success: true }))
  await createFileSharing({ share: { open } }).shareFile(file)
  const { url, type } = open.mock.calls[0][0]
  expect([fileURLToPath(url), type]).toEqual([file.path, 'audio/mp4'])
})

test('a dismissed share sheet is not an error', async () => {
  async function open({ failOnCancel = true }) {
    if (failOnCancel) throw new Error('User did not share')
  }
  await expect(
    createFileSharing({ share: { open } }).shareFile(file)
  ).resolves.toBeUndefined()
})
