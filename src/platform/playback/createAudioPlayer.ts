import type {
  AudioPlayer,
  Playback,
  PlaybackEvent,
  PlaybackSource,
} from '@/services/AudioPlayer'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { NativeClient } from '../../../modules/audio-engine/src/createNativeClient'
import type { AudioOutput } from './AudioOutput'

/**
 * The output exists only while playing. A paused take then holds neither the audio session nor an
 * engine that would rebuild itself during capture. It also receives no seeks before it starts,
 * sixteen of which overflow react-native-audio-api's seek queue and mute the file for good.
 */
export function createAudioPlayer(
  client: NativeClient,
  output: AudioOutput
): AudioPlayer {
  const enqueueTransition = createSerialQueue()

  function createPlayback(
    source: PlaybackSource,
    listener: (event: PlaybackEvent) => void
  ): Playback {
    let positionMs = 0
    let isPlaying = false

    function handlePosition(reportedMs: number): void {
      if (!isPlaying) return
      positionMs = reportedMs
      listener({ type: 'position', positionMs })
    }

    function handleSystemStop(type: 'ended' | 'interrupted'): void {
      if (!isPlaying) return
      void enqueueTransition(stopPlaying)
      listener({ type })
    }

    async function releaseOutput(): Promise<void> {
      try {
        await output.unloadFile()
      } finally {
        await client.callPlatform((module) => module.endPlayback())
      }
    }

    async function startPlaying(): Promise<void> {
      if (isPlaying) return
      await client.callPlatform((module) => module.beginPlayback())
      try {
        await output.loadFile({
          ...source,
          onPosition: handlePosition,
          onEnded: () => handleSystemStop('ended'),
        })
      } catch (error) {
        await releaseOutput()
        throw error
      }
      output.seekTo(positionMs)
      output.play()
      isPlaying = true
    }

    async function stopPlaying(): Promise<void> {
      if (!isPlaying) return
      isPlaying = false
      await releaseOutput()
    }

    const interruptions = client.platform.onPlaybackInterrupted(() =>
      handleSystemStop('interrupted')
    )

    return {
      play: () => enqueueTransition(startPlaying),
      pause: () => void enqueueTransition(stopPlaying),
      seekTo(targetMs) {
        positionMs = targetMs
        if (isPlaying) output.seekTo(targetMs)
      },
      close() {
        interruptions.remove()
        return enqueueTransition(stopPlaying)
      },
    }
  }

  return {
    async openPlayback(source, listener) {
      // The core names the cause for a missing or damaged file; the library does not.
      await client.callCore('probeFile', { path: source.path })
      return createPlayback(source, listener)
    },
  }
}
