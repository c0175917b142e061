import type { TFunction } from 'i18next'
import type { Settings } from '@/types/settings'
import type { TakeInput } from '../inputs/createTakeInputStore'
import { describeSubstitution } from '../inputs/describeSubstitution'
import type { ChannelSide } from '../inputs/findSoundChannel'
import {
  createInputId,
  identifyInput,
  type InputIdentity,
} from '../inputs/inputIdentity'
import { describeFormatChanges } from './describeFormatChanges'

/** One tap that resolves a notice. */
export type NoticeAction = { label: string } & (
  | { type: 'updateSettings'; changes: Partial<Settings> }
  | { type: 'leaveMeasurementMode' }
)

export type RecordNotice = {
  message: string
  /** A caution means that the take would not be what the user expects to hear. */
  isCaution: boolean
  actions?: NoticeAction[]
}

export type NoticeFacts = {
  input: TakeInput
  routedMic: InputIdentity
  settings: Settings
  soundChannel: ChannelSide | null
}

function createMicNotice(
  t: TFunction,
  { input, routedMic, settings }: NoticeFacts
): RecordNotice | null {
  const chosenMic = input.choice.input
  const selectedInputId = settings.selectedInputId ?? chosenMic.id
  if (selectedInputId === routedMic.id) return null
  const message =
    selectedInputId === chosenMic.id
      ? t('recorder.notices.otherMic', {
          chosen: chosenMic.name,
          routed: routedMic.name,
        })
      : describeSubstitution(t, selectedInputId, routedMic)
  return message === null ? null : { message, isCaution: true }
}

function createConflictNotice(
  t: TFunction,
  { input }: NoticeFacts
): RecordNotice | null {
  const { conflict, choice, firstRoute } = input
  if (!conflict) return null
  if (conflict === 'stereo') {
    return {
      message: t('recorder.notices.stereoConflict'),
      isCaution: true,
      actions: [
        {
          label: t('recorder.actions.keepMono'),
          type: 'updateSettings',
          changes: { preferStereo: false },
        },
        {
          label: t('recorder.actions.leaveMode'),
          type: 'leaveMeasurementMode',
        },
      ],
    }
  }
  const modeMic = identifyInput(t, createInputId(firstRoute))
  return {
    message: t('recorder.notices.micConflict', {
      chosen: choice.input.name,
      modeMic: modeMic.name,
    }),
    isCaution: true,
    actions: [
      {
        label: t('recorder.actions.useMic', { name: modeMic.name }),
        type: 'updateSettings',
        changes: { selectedInputId: modeMic.id },
      },
      { label: t('recorder.actions.leaveMode'), type: 'leaveMeasurementMode' },
    ],
  }
}

function createChannelNotice(
  t: TFunction,
  { input, settings, soundChannel }: NoticeFacts
): RecordNotice | null {
  if (input.format.channels === 2) return null
  if (soundChannel !== null && soundChannel !== settings.monoSourceChannel) {
    return {
      message: t(`recorder.notices.soundChannel.${soundChannel}`),
      isCaution: true,
      actions: [
        {
          label: t(`recorder.actions.useChannel.${soundChannel}`),
          type: 'updateSettings',
          changes: { monoSourceChannel: soundChannel },
        },
      ],
    }
  }
  const isStereoRefused =
    input.choice.format.channels === 2 && input.conflict !== 'stereo'
  return isStereoRefused
    ? { message: t('recorder.notices.monoSource'), isCaution: false }
    : null
}

/** Every way in which the next take would differ from what was asked, most important first. */
export function listRecordNotices(
  t: TFunction,
  facts: NoticeFacts
): RecordNotice[] {
  const { format, choice } = facts.input
  const remarks = describeFormatChanges(t, facts.input)
  if (choice.measurementMode && format.container === 'aac') {
    remarks.push(t('recorder.notices.lossy'))
  }
  return [
    createMicNotice(t, facts),
    createConflictNotice(t, facts),
    createChannelNotice(t, facts),
    ...remarks.map((message) => ({ message, isCaution: false })),
  ].filter((notice) => notice !== null)
}
