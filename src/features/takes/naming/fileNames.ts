import type { Container } from '@/types/audioFormat'
import { isPrintableAscii } from '@/utils/isPrintableAscii'

const EXTENSIONS: Record<Container, string> = {
  wav: '.wav',
  flac: '.flac',
  alac: '.m4a',
  aac: '.m4a',
}
const MAX_FILE_NAME_BYTES = 255
const FORBIDDEN_ON_FAT = /[\p{Cc}\p{Cs}"*/:<>?\\|]/u
const DOS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i

/** Equal for names that differ only by case or Unicode normalization form. */
export function getNameKey(name: string): string {
  return (isPrintableAscii(name) ? name : name.normalize('NFC')).toLowerCase()
}

function truncateToBytes(text: string, maxByteCount: number): string {
  let truncated = ''
  let byteCount = 0
  for (const character of text) {
    // Apple's file APIs decompose names, so the limit applies to the NFD form.
    byteCount += encodeURIComponent(character.normalize('NFD')).replace(
      /%../g,
      '_'
    ).length
    if (byteCount > maxByteCount) break
    truncated += character
  }
  return truncated
}

/** A visible file name that is valid on FAT and at most 255 bytes long. `suffix` is ASCII. */
export function createFileName(
  takeName: string,
  container: Container,
  suffix = ''
): string {
  const ending = suffix + EXTENSIONS[container]
  const portableName = Array.from(takeName, (character) =>
    FORBIDDEN_ON_FAT.test(character) ? '_' : character
  )
    .join('')
    .normalize('NFC')
    .replace(/^[.\s]+|[.\s]+$/g, '')
    .replace(DOS_DEVICE_NAME, '$1_')
  const stem = truncateToBytes(
    portableName,
    MAX_FILE_NAME_BYTES - ending.length
  )
  return (stem || '_') + ending
}
