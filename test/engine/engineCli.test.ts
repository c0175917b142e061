import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { beforeAll, describe, expect, it } from 'vitest'
import { convertFile, probeFile, runEngineCli } from './support/engineCli'
import { encodeWithSox } from './support/referenceTools'
import { generateNoise } from './support/signals'
import { createTemporaryDirectory } from './support/temporaryDirectory'

const directory = createTemporaryDirectory()

const FORMAT = { sampleRateHz: 96000, channels: 1, bitDepth: 16 }
const sourcePath = join(directory.path, 'Café 100% "$HOME" 🎙.wav')
beforeAll(() =>
  encodeWithSox(
    sourcePath,
    FORMAT,
    generateNoise({ ...FORMAT, frameCount: 9600 })
  )
)

describe('engine-cli', () => {
  it('prints the format and length of a file', async () => {
    expect(await probeFile(sourcePath)).toEqual({
      ...FORMAT,
      container: 'wav',
      frames: 9600,
    })
  })

  it("keeps the source's values for omitted options", async () => {
    const description = await convertFile(
      sourcePath,
      directory.createFilePath('flac'),
      { container: 'flac' }
    )
    expect(description).toEqual({ ...FORMAT, container: 'flac', frames: 9600 })
  })

  it('lowers an omitted rate to the highest that AAC has', async () => {
    const description = await convertFile(
      sourcePath,
      directory.createFilePath('m4a'),
      { container: 'aac' }
    )
    expect(description).toMatchObject({
      sampleRateHz: 48000,
      bitDepth: null,
      frames: 4800,
    })
  })

  it('refuses a file that is not audio', async () => {
    const path = directory.createFilePath('wav')
    writeFileSync(path, 'This is a text file.')
    await expect(probeFile(path)).rejects.toThrow('not a WAV, FLAC or M4A file')
  })

  it.each([
    ['expected one of', []],
    ['expected 1 file path', ['probe']],
    ['No such file', ['probe', 'missing.wav']],
    ['not a regular file', ['probe', directory.path]],
    ['unknown option --fast', ['peaks', sourcePath, '--fast', '1']],
    ['--container is required', ['convert', sourcePath, 'output']],
    [
      'unknown container "mp3"',
      ['convert', sourcePath, 'output', '--container', 'mp3'],
    ],
    [
      '--rate expects an integer',
      ['convert', sourcePath, 'output', '--container', 'wav', '--rate', '44.1'],
    ],
  ])('exits with 1 and prints "%s"', async (cause, cliArguments) => {
    await expect(runEngineCli(cliArguments)).rejects.toThrow(
      new RegExp(`exited with 1: .*${cause}`)
    )
  })
})
