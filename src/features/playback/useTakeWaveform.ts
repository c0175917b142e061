import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { convertPeaksToBarHeights } from '@/components/waveform/waveformBars'
import type { Take } from '@/types/take'
import { useStores } from '../StoresContext'
import { describeTimeline, isIncident } from '../takes/describeTimeline'

const FLAT_BAR_HEIGHTS = convertPeaksToBarHeights([])

type Bars = { barHeights: number[]; error: unknown }

/** The bars are flat until the peaks are read, and after an `error`. */
export function useTakeWaveform(take: Take) {
  const { t } = useTranslation()
  const { services, takes } = useStores()
  const path = takes.getState().getAudioPath(take)
  const [waveform, setWaveform] = useState<Bars>({
    barHeights: FLAT_BAR_HEIGHTS,
    error: null,
  })

  // Replace keeps the path, so the frame count signals new audio.
  useEffect(() => {
    let isCurrent = true
    services.audioEngine.readPeaks(path).then(
      (peaks) =>
        isCurrent &&
        setWaveform({
          barHeights: convertPeaksToBarHeights(peaks),
          error: null,
        }),
      (error: unknown) =>
        isCurrent && setWaveform({ barHeights: FLAT_BAR_HEIGHTS, error })
    )
    return () => {
      isCurrent = false
    }
  }, [services, path, take.frameCount])

  const markerPositions = useMemo(
    () =>
      describeTimeline(t, take)
        .filter(isIncident)
        .map(({ frame }) => frame / Math.max(1, take.frameCount)),
    [t, take]
  )

  return { ...waveform, markerPositions }
}
