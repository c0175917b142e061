import { clampNumber } from '@/utils/clampNumber'
import type { MicId, World } from '../../common/world'
import type { BufferFormat } from '../../host/InputBackend'
import {
  convertDbToGain,
  getFramesPerBlock,
  type SoundSource,
} from './SoundSource'

const NOISE_FLOOR_PEAK = convertDbToGain(-78)
const AUTOMATIC_GAIN_TARGET = convertDbToGain(-9)
const MAX_AUTOMATIC_GAIN = convertDbToGain(24)

/** Positions on one axis, in dB. Wherever the sound is, no two mics receive it at the same level. */
const MIC_POSITIONS_DB: Record<MicId, number> = {
  interface: -4,
  bottom: 0,
  front: 9,
  back: 15,
  headset: 20,
  earbuds: 23,
}

export type Signal = BufferFormat & {
  micId: MicId
  hasAutomaticGain: boolean
  /** Both channels carry the left capsule. */
  isDoubledMono: boolean
}

/** The level at `micId` relative to the level at the mic that the sound is next to. */
export function getMicGainDb(micId: MicId, soundPosition: MicId): number {
  return -Math.abs(MIC_POSITIONS_DB[micId] - MIC_POSITIONS_DB[soundPosition])
}

/** Uniform noise from -1 to 1, as an integer hash of its arguments. */
function getNoiseSample(frameIndex: number, seed: number): number {
  let hash = frameIndex ^ Math.imul(seed, 0x9e3779b1)
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b)
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35)
  return (hash ^ (hash >>> 16)) / 2 ** 31
}

/** Raises quiet sound towards the target level, and leaves louder sound unchanged. */
function getAutomaticGain(envelope: number): number {
  const gain = AUTOMATIC_GAIN_TARGET / envelope
  return clampNumber(gain, 1, MAX_AUTOMATIC_GAIN)
}

/** The interleaved samples that one mic delivers for one block. */
export function renderBlock(
  blockIndex: number,
  signal: Signal,
  source: SoundSource,
  world: World
): Float32Array {
  const { micId, channels, sampleRateHz } = signal
  const frameCount = getFramesPerBlock(sampleRateHz)
  const distanceGain = convertDbToGain(getMicGainDb(micId, world.soundPosition))
  const noiseGain = world.hasNoiseFloor ? NOISE_FLOOR_PEAK : 0
  const systemGain = signal.hasAutomaticGain
    ? getAutomaticGain(source.getEnvelope(blockIndex) * distanceGain)
    : 1
  const isLeftDead = micId === 'interface' && world.isInterfaceRightOnly

  return new Float32Array(frameCount * channels).map((_, sampleIndex) => {
    const capsule = signal.isDoubledMono ? 0 : sampleIndex % channels
    if (isLeftDead && capsule === 0) return 0
    const frameIndex =
      blockIndex * frameCount + Math.floor(sampleIndex / channels)
    const sound = source.getSample(frameIndex, sampleRateHz, capsule)
    const noiseSeed = MIC_POSITIONS_DB[micId] * 2 + capsule
    const noise = getNoiseSample(frameIndex, noiseSeed)
    const sample = (sound * distanceGain + noise * noiseGain) * systemGain
    return clampNumber(sample, -1, 1)
  })
}
