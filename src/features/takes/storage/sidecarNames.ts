/** The dot files that belong to a take. docs/storage.md describes each kind. */
export type SidecarKind = 'json' | 'journal' | 'pending' | 'staged'

const SIDECAR_NAME = /^\.([0-9a-f-]{36})\.(.+)$/i

export function getSidecarName(takeId: string, kind: SidecarKind): string {
  return `.${takeId}.${kind}`
}

export function parseSidecarName(
  fileName: string
): { takeId: string; extension: string } | null {
  const match = SIDECAR_NAME.exec(fileName)
  return match?.[1] && match[2]
    ? { takeId: match[1], extension: match[2] }
    : null
}
