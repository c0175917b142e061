import { convertDbToGain, type SoundClip } from './SoundSource'

const SAMPLE_RATE_HZ = 48000
const FORMANT_BANDWIDTH_HZ = 110
/** The right channel is quieter and later, as from a speaker slightly to the left. */
const RIGHT_GAIN = 0.8
const RIGHT_DELAY_FRAMES = 12

type Syllable = {
  durationMs: number
  pitchHz: number
  formantsHz: number[]
  peakDbfs: number
}

const SYLLABLES: Syllable[] = [
  { durationMs: 260, pitchHz: 132, formantsHz: [730, 1090], peakDbfs: -10 },
  { durationMs: 180, pitchHz: 145, formantsHz: [390, 1990], peakDbfs: -14 },
  { durationMs: 340, pitchHz: 124, formantsHz: [570, 840], peakDbfs: -11 },
  { durationMs: 200, pitchHz: 116, formantsHz: [300, 870], peakDbfs: -17 },
  { durationMs: 300, pitchHz: 150, formantsHz: [530, 1840], peakDbfs: -9 },
  { durationMs: 160, pitchHz: 138, formantsHz: [270, 2290], peakDbfs: -15 },
  { durationMs: 240, pitchHz: 128, formantsHz: [660, 1720], peakDbfs: -12 },
  { durationMs: 420, pitchHz: 108, formantsHz: [490, 1350], peakDbfs: -16 },
  { durationMs: 220, pitchHz: 141, formantsHz: [640, 1190], peakDbfs: -11 },
  { durationMs: 380, pitchHz: 119, formantsHz: [440, 1020], peakDbfs: -13 },
]

/** A two-pole resonator. */
function applyFormant(samples: Float32Array, frequencyHz: number) {
  const radius = Math.exp((-Math.PI * FORMANT_BANDWIDTH_HZ) / SAMPLE_RATE_HZ)
  const angle = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ
  const feedback = 2 * radius * Math.cos(angle)
  let previous = 0
  let beforePrevious = 0
  return samples.map((sample) => {
    const output = sample + feedback * previous - radius ** 2 * beforePrevious
    beforePrevious = previous
    previous = output
    return output
  })
}

/** A sawtooth that falls in pitch, fades in and out, and passes through a vowel's formants. */
function synthesizeSyllable(syllable: Syllable): number[] {
  const frameCount = (syllable.durationMs * SAMPLE_RATE_HZ) / 1000
  const sawtooth = new Float32Array(frameCount).map((_, frameIndex) => {
    const progress = frameIndex / frameCount
    const pitchHz = syllable.pitchHz * (1 - 0.04 * progress)
    const phase = ((frameIndex * pitchHz) / SAMPLE_RATE_HZ) % 1
    return (2 * phase - 1) * Math.sqrt(Math.sin(Math.PI * progress))
  })
  const vowel = syllable.formantsHz.reduce(applyFormant, sawtooth)
  const peak = vowel.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0)
  const gain = convertDbToGain(syllable.peakDbfs) / peak
  return Array.from(vowel, (sample) => sample * gain)
}

/** A stereo run of vowels with no pauses, so that a meter read at any moment shows it. */
export function synthesizeVoice(): SoundClip {
  const voice = SYLLABLES.flatMap(synthesizeSyllable)
  const samples = new Float32Array(voice.length * 2)
  voice.forEach((sample, frameIndex) => {
    const delayedSample = voice[frameIndex - RIGHT_DELAY_FRAMES] ?? 0
    samples[frameIndex * 2] = sample
    samples[frameIndex * 2 + 1] = delayedSample * RIGHT_GAIN
  })
  return { samples, channels: 2, sampleRateHz: SAMPLE_RATE_HZ }
}
