import { join } from 'node:path'
import type { AudioEngine, InputRequest } from '@/services/AudioEngine'
import type { EngineEvent } from '@/types/engineEvent'
import type { World } from '../../dev/common/world'
import { startSimulatedPhone } from '../support/startSimulatedPhone'

/** `name` is a built-in mic's position or an accessory's port name. */
export async function openMic(
  engine: AudioEngine,
  name: string,
  request: Partial<InputRequest> = {}
) {
  const { ports } = await engine.listInputs()
  const { portId } = ports.find(
    (port) => (port.portPosition ?? port.portName) === name
  )
  const defaults = { sampleRateHz: 48000, channels: 1, unprocessed: true }
  return engine.openInput({ portId, ...defaults, ...request })
}

function waitForEvent(
  engine: AudioEngine,
  isExpected: (event: EngineEvent) => boolean
) {
  return new Promise((resolve) => {
    const removeListener = engine.addEventListener((event) => {
      if (!isExpected(event)) return
      removeListener()
      resolve(event)
    })
  })
}

export async function waitForRoute(engine: AudioEngine) {
  const { route } = await waitForEvent(
    engine,
    (event) => event.type === 'routeChanged' && event.route !== null
  )
  return route
}

/** Opens a mic, and returns each channel's first peak in whole dBFS. */
export async function measurePeaksDbfs(
  engine: AudioEngine,
  name: string,
  request: Partial<InputRequest> = {}
) {
  const { streamId } = await openMic(engine, name, request)
  const { channels } = await waitForEvent(
    engine,
    (event) => event.type === 'levels' && event.streamId === streamId
  )
  await engine.closeInput(streamId)
  return channels.map(({ peak }) => Math.round(20 * Math.log10(peak)))
}

export function startEngine(initialWorld: Partial<World> = {}) {
  const { phone, services, directories } = startSimulatedPhone(initialWorld)
  return { phone, engine: services.audioEngine, directories }
}

/** Starts a phone that is recording 24-bit mono WAV at 48 kHz from its bottom mic. */
export async function startRecording(initialWorld: Partial<World> = {}) {
  const { phone, engine, directories } = startEngine(initialWorld)
  const audioPath = join(directories.recordings, 'take.wav')
  const { streamId } = await openMic(engine, 'bottom')
  await engine.startTake({
    streamId,
    audioPath,
    journalPath: join(directories.recordings, '.take.journal'),
    format: {
      container: 'wav',
      sampleRateHz: 48000,
      bitDepth: 24,
      bitrateKbps: null,
      channels: 1,
    },
    monoSourceChannel: 'left',
    tags: {
      takeId: crypto.randomUUID(),
      startedAt: '2027-01-02T09:15:00+00:00',
      measurementMode: true,
      inputs: [],
      markers: [],
    },
  })
  return { phone, engine, audioPath }
}
