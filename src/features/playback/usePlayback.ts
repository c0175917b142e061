import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useStore } from 'zustand'
import { useStores } from '../StoresContext'
import type { PlaybackState } from './createPlaybackStore'

/** The playback state. Playback closes when the calling screen loses focus or unmounts. */
export function usePlayback(): PlaybackState {
  const { playback } = useStores()
  useFocusEffect(
    useCallback(
      () => () => void playback.getState().closePlayback(),
      [playback]
    )
  )
  return useStore(playback)
}
