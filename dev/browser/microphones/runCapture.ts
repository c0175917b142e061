import type { ChannelCount } from '@/types/audioFormat'
import type { CaptureSettings } from '../../common/computerMicrophone'
import { CAPTURE_SOCKET_PATH, type CaptureRequest } from '../../common/protocol'
import processorUrl from './captureProcessor?worker&url'
import type { CaptureJob } from './captureWorker'
import CaptureWorker from './captureWorker?worker'

async function openUnprocessedTrack(deviceId: string) {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {
      deviceId: { exact: deviceId },
      channelCount: { ideal: 2 },
      autoGainControl: false,
      echoCancellation: false,
      noiseSuppression: false,
    },
  })
  const [track] = stream.getAudioTracks()
  if (!track) throw new Error(`device ${deviceId} has no audio track`)
  return track
}

function readSettings(
  track: MediaStreamTrack,
  context: AudioContext,
  requestedChannels: ChannelCount
): CaptureSettings {
  const { channelCount = 1, ...granted } = track.getSettings()
  return {
    sampleRateHz: context.sampleRate,
    channels: channelCount >= 2 ? requestedChannels : 1,
    gainControl: granted.autoGainControl ?? null,
    noiseSuppression: granted.noiseSuppression ?? null,
    echoCancellation:
      granted.echoCancellation === undefined
        ? null
        : Boolean(granted.echoCancellation),
  }
}

/** Returns the port on which the track's interleaved samples arrive. */
async function connectProcessor(
  track: MediaStreamTrack,
  context: AudioContext,
  channelCount: number
): Promise<MessagePort> {
  await context.audioWorklet.addModule(processorUrl)
  const processor = new AudioWorkletNode(context, 'capture', {
    numberOfOutputs: 0,
    channelCount,
    channelCountMode: 'explicit',
    // Mono is the first channel, not a mix.
    channelInterpretation: 'discrete',
  })
  context.createMediaStreamSource(new MediaStream([track])).connect(processor)
  return processor.port
}

/** Streams one microphone to the phone until the phone closes it or it is unplugged. */
export async function runCapture(request: CaptureRequest): Promise<void> {
  const track = await openUnprocessedTrack(request.deviceId)
  const { sampleRate } = track.getSettings()
  const context = new AudioContext({ sampleRate })
  const worker = new CaptureWorker()
  try {
    const settings = readSettings(track, context, request.channels)
    const job: CaptureJob = {
      socketUrl: `ws://${location.host}${CAPTURE_SOCKET_PATH}?captureId=${request.captureId}`,
      settings,
      samplePort: await connectProcessor(track, context, settings.channels),
    }
    worker.postMessage(job, [job.samplePort])
    await new Promise((resolve) => {
      worker.onmessage = resolve
      track.onended = resolve
    })
  } finally {
    worker.terminate()
    track.stop()
    await context.close()
  }
}
