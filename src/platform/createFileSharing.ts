import type * as DocumentPicker from '@react-native-documents/picker'
import type Share from 'react-native-share'
import { EngineError } from '@/services/EngineError'
import type { FileSharing } from '@/services/FileSharing'

type FileSharingDependencies = {
  documentPicker: Pick<
    typeof DocumentPicker,
    'saveDocuments' | 'isErrorWithCode' | 'errorCodes'
  >
  share: Pick<typeof Share, 'open'>
  isAndroid: boolean
}

export function createFileSharing({
  documentPicker,
  share,
  isAndroid,
}: FileSharingDependencies): FileSharing {
  function isCancellation(error: unknown): boolean {
    return (
      documentPicker.isErrorWithCode(error) &&
      error.code === documentPicker.errorCodes.OPERATION_CANCELED
    )
  }

  return {
    resolvesBeforeReceiverReads: isAndroid,

    async saveFile({ path, fileName, mimeType }) {
      try {
        const [{ error }] = await documentPicker.saveDocuments({
          sourceUris: [encodeFileUrl(path)],
          fileName,
          mimeType,
          // iOS moves the source by default.
          copy: true,
        })
        // Android resolves even when the copy failed.
        if (error)
          throw new EngineError(
            'ioFailed',
            `saveDocuments failed for ${path}: ${error}`
          )
        return 'saved'
      } catch (error) {
        if (isCancellation(error)) return 'cancelled'
        throw error
      }
    },

    async shareFile({ path, mimeType }) {
      await share.open({
        url: encodeFileUrl(path),
        type: mimeType,
        failOnCancel: false,
      })
    },
  }
}

function encodeFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`
}
