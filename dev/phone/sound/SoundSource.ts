/** Audio is generated in blocks of this duration, a whole frame count at every simulated rate. */
export const BLOCK_DURATION_MS = 10

const TONE_FREQUENCY_HZ = 1000
const ENVELOPE_DECAY_PER_BLOCK = 0.96

export type SoundClip = {
  /** Interleaved. */
  samples: Float32Array
  channels: number
  sampleRateHz: number
}

/** A sound as a pure function of time, so that all open streams are in phase. */
export interface SoundSource {
  getSample(frameIndex: number, sampleRateHz: number, channel: number): number
  /** The recent peak amplitude, which automatic gain control follows. */
  getEnvelope(blockIndex: number): number
}

export function getFramesPerBlock(sampleRateHz: number): number {
  return (sampleRateHz * BLOCK_DURATION_MS) / 1000
}

export function convertDbToGain(decibels: number): number {
  return 10 ** (decibels / 20)
}

export function createToneSource(amplitude: number): SoundSource {
  return {
    getSample: (frameIndex, sampleRateHz) =>
      amplitude *
      Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * frameIndex) / sampleRateHz),
    getEnvelope: () => amplitude,
  }
}

function measureEnvelope(samples: Float32Array, samplesPerBlock: number) {
  const envelope: number[] = []
  let peak = 0
  for (let start = 0; start < samples.length; start += samplesPerBlock) {
    peak *= ENVELOPE_DECAY_PER_BLOCK
    for (const sample of samples.subarray(start, start + samplesPerBlock)) {
      peak = Math.max(peak, Math.abs(sample))
    }
    envelope.push(peak)
  }
  return envelope
}

/** Loops `clip`: exactly at its own rate, by linear interpolation at any other. */
export function createClipSource(clip: SoundClip): SoundSource {
  const { samples, channels } = clip
  const frameCount = samples.length / channels
  const framesPerBlock = getFramesPerBlock(clip.sampleRateHz)
  const envelope = measureEnvelope(samples, framesPerBlock * channels)

  function readSample(frameIndex: number, channel: number): number {
    const index = (frameIndex % frameCount) * channels + (channel % channels)
    return samples[index] ?? 0
  }

  return {
    getSample(frameIndex, sampleRateHz, channel) {
      const position = (frameIndex * clip.sampleRateHz) / sampleRateHz
      const previousFrame = Math.floor(position)
      const previous = readSample(previousFrame, channel)
      const next = readSample(previousFrame + 1, channel)
      return previous + (next - previous) * (position - previousFrame)
    },
    getEnvelope(blockIndex) {
      const frameIndex = (blockIndex * framesPerBlock) % frameCount
      return envelope[Math.floor(frameIndex / framesPerBlock)] ?? 0
    },
  }
}
