import { useEffect, useState } from 'react'
import { shallow } from 'zustand/shallow'
import type { AudioFormat } from '@/types/audioFormat'
import { useStores } from '../StoresContext'

/** The format that the encoder grants, or `format` until it answers. */
export function useResolvedFormat(format: AudioFormat): AudioFormat {
  const { audioEngine } = useStores().services
  const [answer, setAnswer] = useState({ requested: format, resolved: format })
  const { container, sampleRateHz, bitDepth, bitrateKbps, channels } = format

  useEffect(() => {
    if (container !== 'aac') return
    const requested = {
      container,
      sampleRateHz,
      bitDepth,
      bitrateKbps,
      channels,
    }
    let isCurrent = true
    audioEngine.resolveFormat(requested).then(
      (resolved) => isCurrent && setAnswer({ requested, resolved }),
      // A take or export resolves the format again and reports the failure.
      () => {}
    )
    return () => {
      isCurrent = false
    }
  }, [audioEngine, container, sampleRateHz, bitDepth, bitrateKbps, channels])

  return shallow(answer.requested, format) ? answer.resolved : format
}
