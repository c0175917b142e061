/** Every generator returns interleaved samples that `bitDepth` (default 24) holds exactly. */
export type SignalOptions = {
  frameCount: number
  sampleRateHz: number
  channels: number
  bitDepth?: number | null
  amplitude?: number
  seed?: number
}

/** Uniform in [0, 1), from a 32-bit xorshift generator. */
export function createRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b1)
  return () => {
    state ^= state << 13
    state ^= state >>> 17
    state ^= state << 5
    return (state >>> 0) / 2 ** 32
  }
}

export function generateSignal(
  options: SignalOptions,
  getSample: (timeSeconds: number, channel: number) => number
): Float32Array {
  const { frameCount, sampleRateHz, channels, amplitude = 1 } = options
  const scale = 2 ** ((options.bitDepth ?? 24) - 1)
  const samples = new Float32Array(frameCount * channels)
  for (let index = 0; index < samples.length; index++) {
    const timeSeconds = Math.floor(index / channels) / sampleRateHz
    const value = amplitude * getSample(timeSeconds, index % channels) * scale
    // `| 0` turns -0 into 0, as a decoder would.
    samples[index] =
      (Math.max(-scale, Math.min(scale - 1, Math.round(value))) | 0) / scale
  }
  return samples
}

/** Full scale unless `amplitude` is given. */
export function generateNoise(options: SignalOptions): Float32Array {
  const random = createRandom(options.seed ?? 1)
  return generateSignal(options, () => 2 * random() - 1)
}

export function generateSine(
  options: SignalOptions & { frequencyHz: number }
): Float32Array {
  return generateSignal({ amplitude: 0.5, ...options }, (timeSeconds) =>
    Math.sin(2 * Math.PI * options.frequencyHz * timeSeconds)
  )
}

/** Syllables of a gliding harmonic tone over room noise. It never repeats, and compresses. */
export function generateVoice(options: SignalOptions): Float32Array {
  const random = createRandom(options.seed ?? 1)
  const pitchHz = 110 + 110 * random()
  return generateSignal(
    { amplitude: 0.5, ...options },
    (timeSeconds, channel) => {
      const phase =
        2 * Math.PI * pitchHz * timeSeconds +
        90 * Math.sin(1.3 * timeSeconds) +
        channel
      const tone =
        0.6 * Math.sin(phase) +
        0.25 * Math.sin(3 * phase) +
        0.1 * Math.sin(11 * phase)
      const envelope = Math.sin(7.1 * timeSeconds + 1) ** 2
      return envelope * tone + 0.002 * (random() - random())
    }
  )
}
