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
      const playback = new StreamedPlayback(file, decodeFrames, listener)
      const subscription = platform.onPlaybackInterrupted(() =>
        playback.interrupt()
      )
      return {
        async play() {
          // As on a phone, each play opens the file again by its path.
          const decoderOpened = callSystem('openDecoder', path)
          playback.play()
          try {
            await Promise.all([decoderOpened, platform.beginPlayback()])
          } catch (error) {
            playback.pause()
            throw error
          }
        },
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
