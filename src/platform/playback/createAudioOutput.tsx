import { createRef, useEffect, type ReactElement } from 'react'
import type * as AudioApi from 'react-native-audio-api'
import { createStore, useStore } from 'zustand'
import { EngineError } from '@/services/EngineError'
import type { AudioOutput } from './AudioOutput'

type AudioLibrary = Pick<
  typeof AudioApi,
  'Audio' | 'AudioContext' | 'AudioManager' | 'useAudioTagContext'
>

/**
 * react-native-audio-api streams a file only through its Audio component, so the entry point
 * renders the returned AudioOutputHost beside the app.
 */
export function createAudioOutput({
  Audio,
  AudioContext,
  AudioManager,
  useAudioTagContext,
}: AudioLibrary) {
  // Left on, it would replace the recording category whenever a context starts.
  AudioManager.disableSessionManagement()

  const elementStore = createStore<{ element: ReactElement | null }>(() => ({
    element: null,
  }))
  const handle = createRef<AudioApi.AudioTagHandle>()
  let context: AudioApi.AudioContext | undefined
  let loadCount = 0

  // A file that fails to open raises no error: it becomes ready with a duration of 0.
  function ReadyObserver({
    onReady,
  }: {
    onReady: (durationSeconds: number) => void
  }) {
    const { ready, duration } = useAudioTagContext()
    useEffect(() => {
      if (ready) onReady(duration)
    }, [ready, duration, onReady])
    return null
  }

  const audioOutput: AudioOutput = {
    loadFile: ({ path, sampleRateHz, onPosition, onEnded }) =>
      new Promise((resolve, reject) => {
        const rejectLoad = (cause: string) =>
          reject(
            new EngineError('codecFailed', `cannot play ${path}: ${cause}`)
          )
        // At any other rate the library resamples, with audible aliasing.
        context = new AudioContext({ sampleRate: sampleRateHz })
        elementStore.setState({
          element: (
            <Audio
              // A new key resets the component's ready state even if React batches the unload away.
              key={++loadCount}
              ref={handle}
              context={context}
              // The library strips the scheme without percent-decoding.
              source={`file://${path}`}
              onPositionChange={(seconds) => onPosition(seconds * 1000)}
              onEnded={onEnded}
              onError={(error) => rejectLoad(error.message)}
            >
              <ReadyObserver
                onReady={(duration) =>
                  duration > 0 ? resolve() : rejectLoad('duration is 0')
                }
              />
            </Audio>
          ),
        })
      }),
    play: () => handle.current?.play(),
    seekTo: (positionMs) => handle.current?.seekToTime(positionMs / 1000),
    async unloadFile() {
      const closingContext = context
      context = undefined
      handle.current?.pause()
      elementStore.setState({ element: null })
      await closingContext?.close()
    },
  }

  function AudioOutputHost() {
    return useStore(elementStore, (state) => state.element)
  }

  return { audioOutput, AudioOutputHost }
}
