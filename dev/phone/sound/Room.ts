import type { World } from '../../common/world'
import {
  BLOCK_DURATION_MS,
  convertDbToGain,
  createClipSource,
  createToneSource,
  getFramesPerBlock,
  type SoundClip,
  type SoundSource,
} from './SoundSource'
import { synthesizeVoice } from './synthesizeVoice'

const OVERLOAD_AMPLITUDE = 2
const VOICE_SOURCE = createClipSource(synthesizeVoice())

function delaySource(source: SoundSource, blockCount: number): SoundSource {
  return {
    getSample(frameIndex, sampleRateHz, channel) {
      const delayFrames = blockCount * getFramesPerBlock(sampleRateHz)
      return source.getSample(frameIndex - delayFrames, sampleRateHz, channel)
    },
    getEnvelope: (blockIndex) => source.getEnvelope(blockIndex - blockCount),
  }
}

/** The sound around the phone, on a timeline of blocks that follows the wall clock. */
export class Room {
  private readonly startTimeMs = performance.now()
  private fileSource = createToneSource(0)
  private skippedBlockCount = 0

  getCurrentBlockIndex(): number {
    const elapsedMs = performance.now() - this.startTimeMs
    return Math.floor(elapsedMs / BLOCK_DURATION_MS) + this.skippedBlockCount
  }

  advanceTime(durationMs: number): void {
    this.skippedBlockCount += Math.round(durationMs / BLOCK_DURATION_MS)
  }

  /** Sets the "file" sound, which starts now and loops. */
  loadClip(clip: SoundClip): void {
    const source = createClipSource(clip)
    this.fileSource = delaySource(source, this.getCurrentBlockIndex())
  }

  getSource({ sound, toneLevelDbfs }: World): SoundSource {
    switch (sound) {
      case 'voice':
        return VOICE_SOURCE
      case 'tone':
        return createToneSource(convertDbToGain(toneLevelDbfs))
      case 'quiet':
        return createToneSource(0)
      case 'overload':
        return createToneSource(OVERLOAD_AMPLITUDE)
      case 'file':
        return this.fileSource
    }
  }
}
