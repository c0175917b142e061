import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import type { Take } from '@/types/take'

/** What limits the take as a measurement. The audio itself is never altered. */
export function SampleFindings({ take }: { take: Take }) {
  const { t } = useTranslation()
  const { statistics } = take
  const findings = [
    statistics?.hasIdenticalChannels && t('recorder.notices.identicalChannels'),
    statistics?.deadChannel &&
      t(`recorder.notices.deadChannel.${statistics.deadChannel}`),
    statistics?.has16BitSamplesIn24 && t('library.findings.only16Bits'),
    take.measurementMode &&
      take.container === 'aac' &&
      t('library.findings.lossyMeasurement'),
  ].filter(Boolean)
  return findings.length > 0 ? (
    <Banner icon="info" message={findings.join('\n')} />
  ) : null
}
