import { useTranslation } from 'react-i18next'
import { Section } from '@/components/Section'
import { Sheet } from '@/components/Sheet'
import { Typography } from '@/components/Typography'
import { createInputReport } from '@/features/inputs/createInputReport'
import { judgeTakeInput } from '@/features/inputs/judgeProcessing'
import { useCurrentMicName, useTakeInput } from '@/features/inputs/useInputs'
import { ReportTable } from './inputReport/components/ReportTable'
import { VerdictLabel } from './record/components/VerdictLabel'

export function InputReportScreen() {
  const { t } = useTranslation()
  const { input } = useTakeInput()
  const micName = useCurrentMicName()
  const verdict = input && judgeTakeInput(input)
  return (
    <Sheet
      title={t('inputs.report.title')}
      subtitle={t('inputs.report.subtitle')}
    >
      {input && verdict ? (
        <>
          <Section>
            <VerdictLabel
              verdict={verdict}
              text={t(`common.verdicts.${verdict.status}`)}
            />
          </Section>
          <ReportTable rows={createInputReport(t, input, micName)} />
          <Typography variant="caption" color="muted">
            {t('inputs.report.footnote')}
          </Typography>
        </>
      ) : (
        <Typography color="muted">{t('inputs.report.notOpen')}</Typography>
      )}
    </Sheet>
  )
}
