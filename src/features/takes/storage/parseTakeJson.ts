import { takeSchema, type Take } from '@/types/take'

/** Null for a damaged file and for a format version that this release does not know. */
export function parseTakeJson(json: string): Take | null {
  try {
    // trim() also removes a byte order mark.
    return takeSchema.parse(JSON.parse(json.trim()))
  } catch {
    return null
  }
}
