import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, vi } from 'vitest'
import type { TakeRequest } from '@/services/AudioEngine'
import type { AudioFormat } from '@/types/audioFormat'
import type { EngineEvent } from '@/types/engineEvent'
import type { InputRoute } from '@/types/inputRoute'
import { journalEntrySchema } from '@/types/takeEvent'
import { createEmitter } from '../../../../dev/common/createEmitter'
import { EngineHost } from '../../../../dev/host/EngineHost'
import { createAudioEngine } from '../../../../modules/audio-engine/src/createAudioEngine'
import { createCoreFileOperations } from '../../../../modules/audio-engine/src/createCoreFileOperations'
import { createNativeClient } from '../../../../modules/audio-engine/src/createNativeClient'
import { FILE_EXTENSIONS } from '../../support/engineCli'
import { decodeWithSox } from '../../support/referenceTools'
import {
  BACK_ROUTE,
  BOTTOM_ROUTE,
  createInputRequest,
  ScriptedInputBackend,
} from './ScriptedInputBackend'

export const TAGS = {
  takeId: 'take-1',
  startedAt: '2027-01-08T09:30:00+01:00',
  measurementMode: true,
  inputs: [],
  markers: [],
}

type TakeOptions = {
  route?: InputRoute
  format?: Partial<AudioFormat>
  monoSourceChannel?: TakeRequest['monoSourceChannel']
}

/** Resolves with the first truthy result of `getResult`. */
export function waitUntil<Result>(getResult: () => Result | Promise<Result>) {
  return vi.waitUntil(getResult, { timeout: 30_000, interval: 5 })
}

/** The real core behind the phones' adapter, which validates every reply and event. */
export function startEngine(extraRoutes: InputRoute[] = []) {
  const backend = new ScriptedInputBackend([
    BOTTOM_ROUTE,
    BACK_ROUTE,
    ...extraRoutes,
  ])
  const host = new EngineHost(backend)
  const directory = mkdtempSync(join(tmpdir(), 'baretake-capture-'))
  onTestFinished(async () => {
    await host.kill()
    rmSync(directory, { recursive: true })
    expect(await host.exited).toBe('SIGKILL')
  })

  const platform = {
    installEngine: async () => {},
    onInputsChanged: createEmitter().addListener,
  }
  const client = createNativeClient({ core: host.core, platform })
  const engine = createAudioEngine(client)
  const events: EngineEvent[] = []
  engine.addEventListener((event) => events.push(event))
  const getEvents = (type: string) =>
    events.filter((event) => event.type === type)

  return {
    host,
    backend,
    engine,
    files: createCoreFileOperations(client),
    directory,
    getEvents,
    async waitForEvents(type: string, count: number) {
      await waitUntil(() => getEvents(type).length >= count)
      return getEvents(type)
    },
  }
}

export async function startMetering(route = BOTTOM_ROUTE) {
  const context = startEngine([route])
  const { streamId } = await context.engine.openInput(createInputRequest(route))
  return { ...context, streamId, stream: context.backend.streams[0] }
}

/** Opens an input and builds the request for a take: 24/48 WAV with the route's channels. */
export async function prepareTake(options: TakeOptions = {}) {
  const { route = BOTTOM_ROUTE, monoSourceChannel = 'left' } = options
  const context = await startMetering(route)
  const format: AudioFormat = {
    container: 'wav',
    sampleRateHz: 48000,
    bitDepth: 24,
    bitrateKbps: null,
    channels: route.channels,
    ...options.format,
  }
  const request: TakeRequest = {
    streamId: context.streamId,
    audioPath: join(
      context.directory,
      `take.${FILE_EXTENSIONS[format.container]}`
    ),
    journalPath: join(context.directory, 'take.jsonl'),
    format,
    monoSourceChannel,
    tags: TAGS,
  }
  return { ...context, request }
}

export async function startTake(options?: TakeOptions) {
  const context = await prepareTake(options)
  const { engine, request, getEvents } = context
  const firstSnapshot = await engine.startTake(request)
  return {
    ...context,
    firstSnapshot,
    decodeAudio: () => decodeWithSox(request.audioPath),
    readJournalFile: () =>
      readFileSync(request.journalPath, 'utf8')
        .split('\n')
        .slice(0, -1)
        .map((line) => journalEntrySchema.parse(JSON.parse(line))),
    waitForEntry: (type: string) =>
      waitUntil(
        () =>
          getEvents('journalEntry').find(({ entry }) => entry.type === type)
            ?.entry
      ),
  }
}

/** Records `samples` as one take and resolves once it has stopped. */
export async function recordTake(samples: Float32Array, options?: TakeOptions) {
  const context = await startTake(options)
  context.stream.pushSamples(samples)
  return { ...context, snapshot: await context.engine.stopTake() }
}
