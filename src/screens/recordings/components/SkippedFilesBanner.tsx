import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { describeError } from '@/features/describeError'
import { useTakes } from '@/features/takes/useTakes'

const MAX_NAMED_FILES = 3

export function SkippedFilesBanner() {
  const { t } = useTranslation()
  const skippedFiles = useTakes((state) => state.skippedFiles)
  if (skippedFiles.length === 0) return null

  const lines = skippedFiles
    .slice(0, MAX_NAMED_FILES)
    .map(({ fileName, error }) =>
      t('library.list.skippedFile', {
        fileName,
        cause: describeError(t, error),
      })
    )
  const otherCount = skippedFiles.length - lines.length
  const otherLines =
    otherCount > 0
      ? [t('library.list.otherSkippedFiles', { count: otherCount })]
      : []
  return <Banner icon="file-x" message={[...lines, ...otherLines].join('\n')} />
}
