function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0')
}

/** Whole elapsed seconds: "0:24", "12:50", "2:41:07". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000)
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = padToTwoDigits(totalSeconds % 60)
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`
}

/** A position in a take, with two-digit minutes: "00:42", "2:41:07". */
export function formatTimecode(positionMs: number): string {
  return formatDuration(positionMs).padStart(5, '0')
}
