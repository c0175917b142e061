import { useEffect, useState } from 'react'
import type { AudioFormat } from '@/types/audioFormat'
import { useStores } from '../StoresContext'

/** The format that the encoder grants, or `requested` until it answers. Memoize `requested`. */
export function useResolvedFormat(requested: AudioFormat): AudioFormat {
  const { audioEngine } = useStores().services
  const [answer, setAnswer] = useState({ requested, resolved: requested })

  useEffect(() => {
    let isCurrent = true
    audioEngine.resolveFormat(requested).then(
      (resolved) => isCurrent && setAnswer({ requested, resolved }),
      // The export resolves the format again and reports the failure.
      () => {}
    )
    return () => {
      isCurrent = false
    }
  }, [audioEngine, requested])

  return answer.requested === requested ? answer.resolved : requested
}
