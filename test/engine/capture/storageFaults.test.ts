import { readdirSync } from 'node:fs'
import { setTimeout as sleep } from 'node:timers/promises'
import { describe, expect, it } from 'vitest'
import { decodeWithFfmpeg } from '../support/referenceTools'
import { findMismatch } from '../support/samples'
import { generateNoise } from '../support/signals'
import { BOTTOM_ROUTE, STEREO_ROUTE } from './support/ScriptedInputBackend'
import { prepareTake, startTake, waitUntil } from './support/startEngine'

const listGaps = ({ journal }) => journal.filter(({ type }) => type === 'gap')

describe('a power loss', () => {
  it('keeps each whole second of a running take', async () => {
    const { host, stream, request } = await startTake()
    const bytesPerSecond = 48000 * 3

    for (const seconds of [1, 2, 3]) {
      stream.pushConstant(0.25, 1000)
      await expect
        .poll(() => host.getSyncedSize(request.audioPath))
        .toBeGreaterThan(seconds * bytesPerSecond)
      // Checkpoints less than 250 ms apart share a sync.
      await sleep(300)
    }
  })

  it('keeps the journal of a running take', async () => {
    const { host, stream, request } = await startTake()
    stream.pushConstant(0.25, 1000)

    await expect
      .poll(() => host.getSyncedSize(request.journalPath))
      .toBeGreaterThan(0)
  })
})

describe('a storage stall', () => {
  async function recordDuringStall(durationSeconds: number, options?) {
    const context = await startTake(options)
    const { engine, host, stream } = context
    host.setStorageFaults({ isStalled: true })
    for (let index = 0; index < 4 * durationSeconds; index++) {
      stream.pushConstant(0.25, 250)
      // Empties the ring, as the time between real buffers would.
      await engine.getActiveTake()
    }
    return context
  }

  it('of 5 s drops nothing from a 192 kHz source at 24/96 stereo', async () => {
    const { engine, host } = await recordDuringStall(5, {
      route: { ...STEREO_ROUTE, sampleRateHz: 192000 },
      format: { sampleRateHz: 96000 },
    })
    host.setStorageFaults({})
    const snapshot = await engine.stopTake()

    expect(snapshot.frameCount).toBe(5 * 96000)
    expect(listGaps(snapshot)).toEqual([])
  })

  it('stops the progress but not the levels', async () => {
    const { getEvents } = await recordDuringStall(1)

    expect(getEvents('levels')).toHaveLength(20)
    expect(getEvents('takeProgress')).toEqual([])
  })

  it('does not delay a pause', async () => {
    const { engine } = await recordDuringStall(1)

    expect((await engine.pauseTake()).state).toBe('paused')
  })

  it('of 12 s keeps 10 s and journals the rest as a gap', async () => {
    const { engine, host } = await recordDuringStall(12)
    host.setStorageFaults({})
    const snapshot = await engine.stopTake()

    const keptMs = snapshot.frameCount / 48
    expect(keptMs).toBeGreaterThanOrEqual(10000)
    expect(listGaps(snapshot)).toMatchObject([
      {
        frame: snapshot.frameCount,
        cause: 'overrun',
        durationMs: expect.closeTo(12000 - keptMs, -1),
      },
    ])
  })
})

describe('an overrun', () => {
  it.each([
    ['the system', (sink) => sink.reportDroppedFrames(1_200_000)],
    [
      'a full ring',
      (sink) => sink.pushInterleaved(new Float32Array(1_200_000), BOTTOM_ROUTE),
    ],
  ])('in %s is a gap at its exact frame', async (_name, dropFrames) => {
    const { engine, stream } = await startTake()
    stream.pushConstant(0.25, 10)
    dropFrames(stream.sink)
    stream.pushConstant(0.5, 10)

    expect(listGaps(await engine.stopTake())).toEqual([
      { type: 'gap', frame: 480, cause: 'overrun', durationMs: 25000 },
    ])
  })

  it('after the hundredth is summed with later ones, never hidden', async () => {
    const { engine, stream } = await startTake()
    for (let index = 0; index < 150; index++) {
      stream.sink.reportDroppedFrames(480)
      stream.pushConstant(0.25, 1)
    }

    const durationsMs = listGaps(await engine.stopTake()).map(
      ({ durationMs }) => durationMs
    )
    expect(durationsMs).toEqual([...Array(100).fill(10), 500])
  })
})

describe('low storage', () => {
  it('refuses to start a take below 50 MB, leaving no file', async () => {
    const { engine, host, request, directory } = await prepareTake()
    host.setStorageFaults({ freeBytes: 49_999_999 })

    await expect(engine.startTake(request)).rejects.toMatchObject({
      code: 'storageFull',
    })
    expect(readdirSync(directory)).toEqual([])
  })

  async function recordUntilStorageIsLow() {
    const context = await startTake()
    context.host.setStorageFaults({ freeBytes: 50_200_000 })
    context.stream.pushConstant(0.25, 4000)
    return { ...context, entry: await context.waitForEntry('stopped') }
  }

  it('stops and saves the take in the second that passes 50 MB', async () => {
    const { entry, decodeAudio } = await recordUntilStorageIsLow()

    expect(entry).toMatchObject({ frame: 96000, reason: 'lowStorage' })
    expect((await decodeAudio()).length).toBe(96000)
  })

  it('releases the mic at once, and the take at stopTake', async () => {
    const { engine, stream } = await recordUntilStorageIsLow()
    await waitUntil(() => !stream.isOpen)
    const snapshot = await engine.getActiveTake()

    expect(snapshot).toMatchObject({ state: 'stopped', frameCount: 96000 })
    expect(await engine.stopTake()).toEqual(snapshot)
    expect(await engine.getActiveTake()).toBeNull()
  })
})

describe('a failed write', () => {
  const noise = generateNoise({ ...BOTTOM_ROUTE, frameCount: 48000 })

  async function failAfterHalfSecond(container: string, writeError: string) {
    const context = await startTake({ format: { container } })
    context.stream.pushSamples(noise.subarray(0, 24000))
    await context.waitForEvents('takeProgress', 5)
    context.host.setStorageFaults({ writeError })
    context.stream.pushSamples(noise.subarray(24000))
    return { ...context, entry: await context.waitForEntry('stopped') }
  }

  async function expectNoisePrefix(path: string, frameCount: number) {
    expect(frameCount).toBeGreaterThan(19200)
    const decoded = await decodeWithFfmpeg(path)
    expect(findMismatch(decoded, noise.subarray(0, frameCount))).toBeNull()
  }

  it.each([
    ['storageFull', 'lowStorage'],
    ['ioFailed', 'writeFailed'],
  ])(
    'with %s is reported as %s although the journal fails too',
    async (writeError, reason) => {
      const { entry, readJournalFile } = await failAfterHalfSecond(
        'wav',
        writeError
      )

      expect(entry.reason).toBe(reason)
      expect(readJournalFile()).not.toContainEqual(entry)
    }
  )

  it.each(['wav', 'flac'])(
    'on a full disk leaves a repaired %s file',
    async (container) => {
      const { entry, request } = await failAfterHalfSecond(
        container,
        'storageFull'
      )

      await expectNoisePrefix(request.audioPath, entry.frame)
    }
  )

  it.each(['wav', 'flac', 'alac'])(
    'leaves a %s file that recovers once storage works again',
    async (container) => {
      const { engine, host, request } = await failAfterHalfSecond(
        container,
        'ioFailed'
      )
      host.setStorageFaults({})
      const { frameCount } = await engine.recoverAudioFile(request.audioPath)

      await expectNoisePrefix(request.audioPath, frameCount)
    }
  )
})
