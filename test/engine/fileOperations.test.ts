import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { startEngine } from './capture/support/startEngine'

function startWithFiles(textByName) {
  const { directory, files, host } = startEngine()
  const getPath = (name) => join(directory, name)
  for (const [name, text] of Object.entries(textByName)) {
    writeFileSync(getPath(name), text)
  }
  const readDirectory = () =>
    Object.fromEntries(
      readdirSync(directory).map((name) => [
        name,
        readFileSync(getPath(name), 'utf8'),
      ])
    )
  return { files, host, getPath, readDirectory }
}

describe('moveFile', () => {
  it('never overwrites another file', async () => {
    const { files, getPath, readDirectory } = startWithFiles({
      source: '1',
      destination: '2',
    })
    await expect(
      files.moveFile(getPath('source'), getPath('destination'))
    ).rejects.toMatchObject({ code: 'fileExists' })
    expect(readDirectory()).toEqual({ source: '1', destination: '2' })
  })

  it('keeps a file that is moved onto itself', async () => {
    const { files, getPath, readDirectory } = startWithFiles({ source: '1' })
    await files.moveFile(getPath('source'), getPath('source'))
    expect(readDirectory()).toEqual({ source: '1' })
  })

  it('reports a missing source', async () => {
    const { files, getPath } = startWithFiles({})
    await expect(
      files.moveFile(getPath('source'), getPath('destination'))
    ).rejects.toMatchObject({ code: 'fileNotFound' })
  })
})

describe('writeTextFile', () => {
  it('replaces the temporary file of a killed write', async () => {
    const { files, getPath, readDirectory } = startWithFiles({
      take: 'old',
      'take.tmp': 'partial text',
    })
    await files.writeTextFile(getPath('take'), 'new')
    expect(readDirectory()).toEqual({ take: 'new' })
  })

  it('keeps the old text when the storage is full', async () => {
    const { files, host, getPath, readDirectory } = startWithFiles({
      take: 'old',
    })
    host.setStorageFaults({ writeError: 'storageFull' })
    await expect(
      files.writeTextFile(getPath('take'), 'new')
    ).rejects.toMatchObject({ code: 'storageFull' })
    expect(readDirectory()).toEqual({ take: 'old' })
  })
})
