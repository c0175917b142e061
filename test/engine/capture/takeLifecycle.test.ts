import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { setTimeout as sleep } from 'node:timers/promises'
import { describe, expect, it } from 'vitest'
import { listRuns } from './support/sampleRuns'
import {
  BACK_ROUTE,
  BOTTOM_ROUTE,
  createInputRequest,
} from './support/ScriptedInputBackend'
import {
  prepareTake,
  recordTake,
  startEngine,
  startTake,
  TAGS,
  waitUntil,
} from './support/startEngine'

describe('startTake', () => {
  it('records the open stream from the moment of the call', async () => {
    const { engine, backend, stream, request } = await prepareTake()
    stream.pushConstant(0.25, 300)
    await engine.startTake(request)
    stream.pushConstant(0.5, 100)

    expect(await engine.stopTake()).toMatchObject({ frameCount: 4800 })
    expect(backend.requests).toHaveLength(1)
  })

  it('opens the journal with a segment for the route read back', async () => {
    const { firstSnapshot, request } = await startTake()

    expect(firstSnapshot).toMatchObject({
      takeId: TAGS.takeId,
      state: 'recording',
      streamId: request.streamId,
      format: request.format,
      journal: [{ type: 'segment', frame: 0, route: BOTTOM_ROUTE, gapMs: 0 }],
    })
  })

  it('rejects a second take', async () => {
    const { engine, request } = await startTake()

    await expect(engine.startTake(request)).rejects.toMatchObject({
      code: 'invalidState',
    })
  })

  it('rejects a stream whose route is unconfirmed', async () => {
    const { engine, stream, request } = await prepareTake()
    stream.sink.reportRouteUnconfirmed()

    await expect(engine.startTake(request)).rejects.toMatchObject({
      code: 'inputUnavailable',
    })
  })

  it.each(['audioPath', 'journalPath'])(
    'keeps an existing file at %s and creates no other',
    async (pathName) => {
      const { engine, request, directory } = await prepareTake()
      writeFileSync(request[pathName], 'existing')

      await expect(engine.startTake(request)).rejects.toMatchObject({
        code: 'fileExists',
      })
      expect(readdirSync(directory)).toHaveLength(1)
      expect(readFileSync(request[pathName], 'utf8')).toBe('existing')
    }
  )

  it('can be retried on the same stream after a failed header write', async () => {
    const { engine, host, request, getEvents } = await prepareTake()
    host.setStorageFaults({ writeError: 'ioFailed' })
    await expect(engine.startTake(request)).rejects.toMatchObject({
      code: 'ioFailed',
    })
    expect(getEvents('journalEntry')).toEqual([])

    host.setStorageFaults({})
    expect((await engine.startTake(request)).state).toBe('recording')
  })
})

describe('pauseTake', () => {
  it('leaves out exactly the frames between pause and resume', async () => {
    const { engine, stream, decodeAudio } = await startTake()
    stream.pushConstant(0.25, 300)
    await engine.pauseTake()
    stream.pushConstant(0.75, 600)
    await engine.resumeTake()
    stream.pushConstant(0.5, 100)

    expect((await engine.stopTake()).frameCount).toBe(19200)
    expect(listRuns(await decodeAudio())).toEqual([
      [0.25, 14400],
      [0.5, 4800],
    ])
  })

  it('journals one pause and its duration despite repeated calls', async () => {
    const { engine, stream } = await startTake()
    stream.pushConstant(0.25, 100)
    await Promise.all([engine.pauseTake(), engine.pauseTake()])
    await sleep(60)
    await engine.resumeTake()
    const { journal } = await engine.resumeTake()

    expect(journal.slice(1)).toMatchObject([
      { type: 'paused', frame: 4800 },
      { type: 'resumed', frame: 4800 },
    ])
    expect(journal[2].pauseDurationMs).toBeGreaterThan(50)
  })

  it('keeps the levels flowing', async () => {
    const { engine, stream, waitForEvents } = await startTake()
    await engine.pauseTake()
    stream.pushConstant(0.25, 50)

    const [levels] = await waitForEvents('levels', 1)
    expect(levels.channels).toEqual([{ peak: 0.25, rms: 0.25 }])
  })
})

describe('stopTake', () => {
  it('reports the length, size and tags of the finalized file', async () => {
    const { engine, snapshot, request } = await recordTake(
      new Float32Array(5000),
      { format: { container: 'flac' } }
    )

    const fileSizeBytes = statSync(request.audioPath).size
    const expected = { frameCount: 5000, fileSizeBytes }
    expect(snapshot).toMatchObject({ ...expected, state: 'stopped' })
    expect(await engine.probeFile(request.audioPath)).toMatchObject({
      ...expected,
      tags: TAGS,
    })
  })

  it('gives the snapshot, the events and the file the same journal', async () => {
    const { engine, stream, getEvents, readJournalFile } = await startTake()
    stream.pushConstant(1, 100)
    await engine.pauseTake()
    const { journal } = await engine.stopTake()

    const types = journal.map(({ type }) => type)
    expect(types).toEqual(['segment', 'clip', 'paused', 'stopped'])
    expect(getEvents('journalEntry')).toMatchObject(
      journal.map((entry, index) => ({ takeId: TAGS.takeId, index, entry }))
    )
    expect(
      readJournalFile().filter(({ type }) => type !== 'statistics')
    ).toEqual(journal)
  })

  it('answers two overlapping calls alike and releases the take', async () => {
    const { engine } = await startTake()
    const snapshots = await Promise.all([engine.stopTake(), engine.stopTake()])

    expect(snapshots[1]).toEqual(snapshots[0])
    expect(await engine.getActiveTake()).toBeNull()
  })

  it('keeps the frames of a take whose files were still being created', async () => {
    const { engine, host, stream, request } = await prepareTake()
    host.setStorageFaults({ isStalled: true })
    const started = engine.startTake(request)
    await engine.getActiveTake()
    stream.pushConstant(0.5, 10)
    const stopped = engine.stopTake()
    await engine.getActiveTake()
    host.setStorageFaults({})
    const [, snapshot] = await Promise.all([started, stopped])

    expect(snapshot).toMatchObject({ state: 'stopped', frameCount: 480 })
  })

  it('closes the stream that was marked active at the start and on resume', async () => {
    const { engine, stream } = await startTake()
    await engine.pauseTake()
    await engine.resumeTake()
    await engine.stopTake()

    await waitUntil(() => !stream.isOpen)
    expect(stream.takeActiveCalls).toEqual([true, true, false])
  })
})

describe('an active take', () => {
  it('reports progress and its peak for every 100 ms written', async () => {
    const { stream, waitForEvents } = await startTake()
    stream.pushConstant(-0.5, 100)
    stream.pushConstant(0.25, 150)

    expect(await waitForEvents('takeProgress', 2)).toMatchObject([
      { takeId: TAGS.takeId, state: 'recording', frameCount: 4800, peak: 0.5 },
      { frameCount: 9600, peak: 0.25, statistics: { highestPeak: 0.5 } },
    ])
  })

  it('records without levels or progress while live updates are off', async () => {
    const { engine, stream, getEvents } = await startTake()
    await engine.setLiveUpdatesEnabled(false)
    stream.pushConstant(0.25, 500)

    expect((await engine.stopTake()).frameCount).toBe(24000)
    expect([...getEvents('levels'), ...getEvents('takeProgress')]).toEqual([])
  })

  it('keeps its stream when the others are closed', async () => {
    const { engine, backend, streamId } = await startTake()
    await engine.openInput(createInputRequest(BACK_ROUTE))
    await engine.closeInput(streamId)
    await engine.closeAllInputs()

    expect(backend.streams.map(({ isOpen }) => isOpen)).toEqual([true, false])
  })

  it('is never recovered', async () => {
    const { engine, request } = await startTake()

    await expect(
      engine.recoverAudioFile(request.audioPath)
    ).rejects.toMatchObject({
      code: 'fileInUse',
    })
  })

  it('pauses, stops and is probed while an openInput blocks', async () => {
    const { engine, backend, request } = await startTake()
    backend.openDelay = new Promise(() => {})
    engine.openInput(createInputRequest(BACK_ROUTE)).catch(() => {})
    await waitUntil(() => backend.requests.length === 2)

    expect((await engine.pauseTake()).state).toBe('paused')
    expect((await engine.stopTake()).state).toBe('stopped')
    expect((await engine.probeFile(request.audioPath)).frameCount).toBe(0)
  })

  it('leaves its audio and its mic log behind when the process is killed', async () => {
    const { host, stream, request, waitForEvents, readJournalFile } =
      await startTake()
    const changedRoute = { ...BOTTOM_ROUTE, gainControl: true }
    stream.pushConstant(0.25, 100)
    stream.changeRoute(changedRoute)
    stream.pushConstant(0.5, 100)
    await waitForEvents('takeProgress', 2)
    await host.kill()

    const info = await startEngine().engine.recoverAudioFile(request.audioPath)
    expect(info).toMatchObject({ frameCount: 9600, tags: TAGS })
    expect(readJournalFile()).toMatchObject([
      { type: 'segment', frame: 0, route: BOTTOM_ROUTE },
      { type: 'segment', frame: 4800, route: changedRoute },
    ])
  })
})

it.each(['pauseTake', 'resumeTake', 'stopTake'])(
  '%s rejects without a take',
  async (method) => {
    await expect(startEngine().engine[method]()).rejects.toMatchObject({
      code: 'invalidState',
    })
  }
)

describe('readPeaks', () => {
  it.each(['wav', 'flac', 'alac'])(
    'reads a running %s take',
    async (container) => {
      const { engine, stream, request } = await startTake({
        format: { container },
      })
      stream.pushConstant(0.5, 1500)

      const firstPeak = await waitUntil(
        async () => (await engine.readPeaks(request.audioPath))[0]
      )
      expect(firstPeak).toBeCloseTo(0.5)
    }
  )
})
