import type { TFunction } from 'i18next'
import type { PortIdentity } from '@/types/inputRoute'
import type { InputType } from '@/types/take'

export type InputIdentity = { id: string; name: string; type: InputType }

type PortKind = PortIdentity['portKind']

const BUILT_IN_TYPES = new Map([
  ['bottom', 'builtInBottom'],
  ['front', 'builtInFront'],
  ['back', 'builtInBack'],
] as [string, 'builtInBottom' | 'builtInFront' | 'builtInBack'][])

const INPUT_ID_PATTERN =
  /^(builtIn|bluetooth|wiredHeadset|usb)(?:#(\d+))?:(.*)$/

/**
 * An id that survives restarts and reconnection: "builtIn:back", "usb:Interface". `ordinal` tells
 * identical devices apart, as in "usb#2:Interface".
 */
export function createInputId(port: PortIdentity, ordinal = 1): string {
  const label = port.portKind === 'builtIn' ? port.portPosition : port.portName
  const suffix = ordinal > 1 ? `#${ordinal}` : ''
  return `${port.portKind}${suffix}:${(label ?? '').replace(/\s+/g, ' ').trim()}`
}

/** True for the id of this port and for those of identical devices. */
export function isIdOfPort(id: string, port: PortIdentity): boolean {
  const ordinal = INPUT_ID_PATTERN.exec(id)?.[2] ?? 1
  return id === createInputId(port, Number(ordinal))
}

function describePort(
  t: TFunction,
  kind: PortKind,
  label: string
): Omit<InputIdentity, 'id'> {
  if (kind !== 'builtIn') {
    return { type: kind, name: label || t(`inputs.unnamed.${kind}`) }
  }
  const type = BUILT_IN_TYPES.get(label)
  if (type) return { type, name: t(`common.mics.${type}`) }
  if (label === 'top') return { type: 'builtInOther', name: t('inputs.topMic') }
  const name = t('inputs.unnamed.builtIn')
  return { type: 'builtInOther', name: label ? `${name} (${label})` : name }
}

/** Needs only the id, so it also names a mic that is not connected. */
export function identifyInput(t: TFunction, id: string): InputIdentity {
  const [, kind = 'builtIn', ordinal, label = ''] =
    INPUT_ID_PATTERN.exec(id) ?? []
  const { name, type } = describePort(t, kind as PortKind, label)
  return { id, type, name: ordinal ? `${name} ${ordinal}` : name }
}
