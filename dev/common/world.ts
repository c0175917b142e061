import { z } from 'zod'
import { permissionStatusSchema } from '@/types/permission'

const micIdSchema = z.enum([
  'bottom',
  'front',
  'back',
  'earbuds',
  'headset',
  'interface',
])

const answerSchema = z.enum(['granted', 'denied'])

/** Everything around the app that the panel and the tests control. docs/preview.md explains it. */
export const worldSchema = z.strictObject({
  phoneModel: z.enum(['ideal', 'ios', 'android']),
  isLocked: z.boolean(),
  foregroundApp: z.enum(['baretake', 'home', 'settings', 'files']),
  clockOffsetMs: z.number(),

  sound: z.enum(['voice', 'tone', 'quiet', 'overload', 'file']),
  soundPosition: micIdSchema,
  toneLevelDbfs: z.number().min(-120).max(0),
  hasNoiseFloor: z.boolean(),

  hasEarbuds: z.boolean(),
  hasHeadset: z.boolean(),
  hasInterface: z.boolean(),
  interfaceSampleRateHz: z.literal([44100, 48000, 96000]),
  isInterfaceRightOnly: z.boolean(),

  interruption: z.enum(['call', 'alarm', 'silenced']).nullable(),
  inputFault: z.enum(['zeros', 'noBuffers']).nullable(),
  failingMic: micIdSchema.nullable(),
  ignoredMic: micIdSchema.nullable(),
  isUnprocessedBottomOnly: z.boolean(),

  freeBytes: z.int().nonnegative().nullable(),
  writeError: z.enum(['storageFull', 'ioFailed']).nullable(),
  isStorageStalled: z.boolean(),

  microphonePermission: permissionStatusSchema,
  microphonePromptAnswer: answerSchema,
  notificationPermission: answerSchema,
  locationPermission: answerSchema,
  streetLookup: z.enum(['found', 'noStreet', 'stale', 'fails', 'hangs']),
  streetName: z.string(),
})

export type World = z.infer<typeof worldSchema>
export type MicId = z.infer<typeof micIdSchema>

export const DEFAULT_WORLD: World = {
  phoneModel: 'ideal',
  isLocked: false,
  foregroundApp: 'baretake',
  clockOffsetMs: 0,
  sound: 'voice',
  soundPosition: 'bottom',
  toneLevelDbfs: -20,
  hasNoiseFloor: true,
  hasEarbuds: false,
  hasHeadset: false,
  hasInterface: false,
  interfaceSampleRateHz: 96000,
  isInterfaceRightOnly: false,
  interruption: null,
  inputFault: null,
  failingMic: null,
  ignoredMic: null,
  isUnprocessedBottomOnly: false,
  freeBytes: null,
  writeError: null,
  isStorageStalled: false,
  microphonePermission: 'granted',
  microphonePromptAnswer: 'granted',
  notificationPermission: 'granted',
  locationPermission: 'granted',
  streetLookup: 'found',
  streetName: 'Mill Lane',
}

export function isAppInForeground(world: World): boolean {
  return !world.isLocked && world.foregroundApp === 'baretake'
}

export function getPhoneDate(world: World): Date {
  return new Date(Date.now() + world.clockOffsetMs)
}
