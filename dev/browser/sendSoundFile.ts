import type { PhoneSocket } from './PhoneSocket'

const SAMPLE_RATE_HZ = 48000
const MAX_DURATION_SECONDS = 300

/** Makes the first five minutes of `file` the sound. Rejects when the browser cannot decode it. */
export async function sendSoundFile(socket: PhoneSocket, file: File) {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ)
  const audio = await context.decodeAudioData(await file.arrayBuffer())
  const channels = audio.numberOfChannels === 1 ? 1 : 2
  const maxFrameCount = MAX_DURATION_SECONDS * SAMPLE_RATE_HZ
  const frameCount = Math.min(audio.length, maxFrameCount)
  const samples = new Float32Array(frameCount * channels)
  for (let channel = 0; channel < channels; channel++) {
    const plane = audio.getChannelData(channel).subarray(0, frameCount)
    plane.forEach((sample, frameIndex) => {
      samples[frameIndex * channels + channel] = sample
    })
  }
  const format = { channels, sampleRateHz: SAMPLE_RATE_HZ } as const
  socket.sendMessage(
    { type: 'playClip', fileName: file.name, ...format },
    samples
  )
}
