import type { TFunction } from 'i18next'
import type { InputSegment, Take } from '@/types/take'
import { isPrintableAscii } from '@/utils/isPrintableAscii'
import { getInputLabel } from './getInputLabel'

const COMBINING_ACCENTS = /[\u0300-\u036f]/g
/** Characters that Unicode does not decompose, with what people type in their place. */
const FOLDED_CHARACTERS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
}
const FOLDED_CHARACTER = new RegExp(
  Object.keys(FOLDED_CHARACTERS).join('|'),
  'g'
)

function normalizeSearchText(text: string): string {
  const compactText = text.replace(/\s+/g, ' ').trim()
  if (isPrintableAscii(compactText)) return compactText.toLowerCase()
  return compactText
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(
      FOLDED_CHARACTER,
      (character) => FOLDED_CHARACTERS[character] ?? character
    )
}

/** Searches names, notes, streets and mics. Each take's text is normalized once. */
export function createTakeSearch(t: TFunction) {
  const textByTake = new WeakMap<Take, string>()
  const textByInput = new Map<string, string>()

  function getInputText(segment: InputSegment): string {
    const key = `${segment.inputType}:${segment.inputName}`
    const text =
      textByInput.get(key) ?? normalizeSearchText(getInputLabel(t, segment))
    textByInput.set(key, text)
    return text
  }

  function getTakeText(take: Take): string {
    const cachedText = textByTake.get(take)
    if (cachedText !== undefined) return cachedText
    const ownText = normalizeSearchText(
      `${take.name} ${take.notes} ${take.streetName ?? ''}`
    )
    const text = [ownText, ...take.segments.map(getInputText)].join(' ')
    textByTake.set(take, text)
    return text
  }

  return {
    /** Fills the cache, so that the first keystroke is as quick as the others. */
    indexTakes(takes: Take[]): void {
      takes.forEach(getTakeText)
    },

    /** The takes that contain every word of `query`, ignoring case and accents. */
    findTakes(takes: Take[], query: string): Take[] {
      const normalizedQuery = normalizeSearchText(query)
      if (normalizedQuery === '') return takes
      const words = normalizedQuery.split(' ')
      return takes.filter((take) => {
        const text = getTakeText(take)
        return words.every((word) => text.includes(word))
      })
    },
  }
}
