import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { coreResultSchemas } from '../../../modules/audio-engine/src/coreCommands'
import { recordTake, startEngine, TAGS, waitUntil } from './support/startEngine'

describe('the command table', () => {
  async function executeCommand(host, command: string, parameters: object) {
    return JSON.parse(await host.core.executeCommand(command, parameters))
  }

  it('has every command of coreCommands.ts and rejects others', async () => {
    const { host } = startEngine()
    const unknownCommands = []
    for (const command of [...Object.keys(coreResultSchemas), 'mixTakes']) {
      const { error } = await executeCommand(host, command, {})
      if (/unknown command/.test(error?.message)) unknownCommands.push(command)
    }

    expect(unknownCommands).toEqual(['mixTakes'])
  })

  it('names a missing parameter', async () => {
    expect(await executeCommand(startEngine().host, 'probeFile', {})).toEqual({
      error: { code: 'invalidArgument', message: 'missing member "path"' },
    })
  })
})

describe('text files', () => {
  it('read as null when missing, not UTF-8 or a directory', async () => {
    const { files, directory } = startEngine()
    const text = 'Café "🎙️"\n\\\u0000'
    const paths = ['valid', 'latin1', 'missing', '.'].map((name) =>
      join(directory, name)
    )
    writeFileSync(paths[0], text)
    writeFileSync(paths[1], 'Café', 'latin1')

    expect(await files.readTextFiles(paths)).toEqual([text, null, null, null])
  })

  it('are written and moved in call order', async () => {
    const { files, directory } = startEngine()
    const [draftPath, movedPath, finalPath] = ['draft', 'moved', 'final'].map(
      (name) => join(directory, name)
    )
    await Promise.all([
      files.writeTextFile(draftPath, 'first'),
      files.writeTextFile(draftPath, 'second'),
      files.moveFile(draftPath, movedPath),
      files.writeTextFile(finalPath, 'replaced'),
      files.replaceFile(movedPath, finalPath),
    ])

    expect(readFileSync(finalPath, 'utf8')).toBe('second')
  })
})

describe('a finished take', () => {
  it('has the waveform of its samples', async () => {
    const samples = new Float32Array(2048).fill(1, 1024)
    const { engine, request } = await recordTake(samples)

    expect(await engine.readPeaks(request.audioPath)).toEqual(
      Array(1024).fill(0).fill(1, 512)
    )
  })

  it('accepts new tags', async () => {
    const { engine, request } = await recordTake(new Float32Array(2048))
    const tags = { ...TAGS, markers: [{ frame: 7, label: 'Clip' }] }
    await engine.writeTags(request.audioPath, tags)

    expect((await engine.probeFile(request.audioPath)).tags).toEqual(tags)
  })
})

describe('a conversion', () => {
  async function prepareConversions() {
    const context = await recordTake(new Float32Array(48000).fill(0.25))
    const createRequest = (jobId: string) => ({
      jobId,
      sourcePath: context.request.audioPath,
      destinationPath: join(context.directory, `${jobId}.flac`),
      format: { ...context.request.format, container: 'flac' },
      fromFrame: 100,
      toFrame: 40100,
      tags: TAGS,
    })
    return { ...context, createRequest }
  }

  async function startStalledConversion() {
    const context = await prepareConversions()
    const stalledRequest = context.createRequest('stalled')
    context.host.setStorageFaults({ isStalled: true })
    const outcome = context.engine
      .convertFile(stalledRequest)
      .catch((error) => error)
    await waitUntil(() => readdirSync(context.directory).length > 2)
    return { ...context, stalledRequest, outcome }
  }

  it('reports progress under its job id and describes the result', async () => {
    const { engine, createRequest, getEvents } = await prepareConversions()
    const info = await engine.convertFile(createRequest('export'))

    expect(info).toMatchObject({
      format: { container: 'flac' },
      frameCount: 40000,
    })
    expect(getEvents('conversionProgress').at(-1).jobId).toBe('export')
  })

  it('delays no probe, waveform or text file', async () => {
    const { engine, files, request } = await startStalledConversion()

    expect((await engine.probeFile(request.audioPath)).frameCount).toBe(48000)
    expect(await engine.readPeaks(request.audioPath)).not.toEqual([])
    expect(await files.readTextFiles([request.journalPath])).not.toEqual([null])
  })

  it('is cancelled while it runs, leaving no file', async () => {
    const { engine, host, stalledRequest, outcome } =
      await startStalledConversion()
    await engine.cancelConversion('stalled')
    host.setStorageFaults({})

    expect(await outcome).toMatchObject({ code: 'cancelled' })
    expect(existsSync(stalledRequest.destinationPath)).toBe(false)
  })

  it('is cancelled at once while it waits behind another', async () => {
    const { engine, createRequest } = await startStalledConversion()
    const outcome = engine
      .convertFile(createRequest('queued'))
      .catch((error) => error)
    await engine.cancelConversion('queued')

    expect(await outcome).toMatchObject({ code: 'cancelled' })
  })
})
