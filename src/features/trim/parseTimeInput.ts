const TIME_PATTERN = /^(?:(?:(\d+):)?(\d+):)?(\d+(?:\.\d*)?|\.\d+)$/

/** Milliseconds for "42", "2,5", "1:02.5" or "1:02:03". Null for anything else. */
export function parseTimeInput(text: string): number | null {
  const match = TIME_PATTERN.exec(
    text.normalize('NFKC').trim().replace(',', '.')
  )
  if (!match) return null
  const [, hours = 0, minutes = 0, seconds] = match
  return Math.round(
    ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000
  )
}
