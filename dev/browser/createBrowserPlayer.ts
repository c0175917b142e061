import type { AudioPlayer } from '@/services/AudioPlayer'
import type { NativeClient } from '../../modules/audio-engine/src/createNativeClient'
import type { PhoneConnection } from '../common/SystemCalls'
import { StreamedPlayback } from './StreamedPlayback'

/** The core decodes every format, since Chromium cannot play Apple Lossless. */
export function createBrowserPlayer(
  { callSystem }: PhoneConnection,
  { callCore, platform }: NativeClient
): AudioPlayer {
  async function decodeFrames(fromFrame: number, frameCount: number) {
    const bytes = await callSystem('decodeFrames', { fromFrame, frameCount })
    return new Float32Array(bytes.buffer)
  }

  return {
    async openPlayback({ path }, listener) {
      const file = await callCore('probeFile', { path })
      await callSystem('openDecoder', path)
      await platform.beginPlayback()
      const playback = new StreamedPlayback(file, decodeFrames, listener)
      const subscription = platform.onPlaybackInterrupted(() =>
        playback.interrupt()
      )
      return {
        play: async () => playback.play(),
        pause: () => playback.pause(),
        seekTo: (positionMs) => playback.seekTo(positionMs),
        async close() {
          subscription.remove()
          await Promise.all([
            playback.close(),
            callSystem('closeDecoder'),
            platform.endPlayback(),
          ])
        },
      }
    },
  }
}
