import type { TFunction } from 'i18next'
import { formatAudioFormat } from '@/i18n/formatAudioFormat'
import { joinFacts } from '@/i18n/joinFacts'
import { MIN_FREE_BYTES } from '@/services/AudioEngine'
import type { NotificationContent } from '@/services/Notifier'
import type { FeatureDependencies } from '../FeatureDependencies'
import type { InputListStore } from '../inputs/createInputListStore'
import type { RecorderStore } from './createRecorderStore'
import { LOW_SPACE_BYTES } from './freeSpace'
import { getCaptureState, isCapturePhase } from './takePhase'
import type { RecorderState } from './RecorderState'
import { describeLowSpace, listNewAlerts, type TakeAlert } from './takeAlerts'

const BACKGROUND_REFRESH_INTERVAL_MS = 5000

/** Null when no notification is due. It appears while starting, when the app is still visible. */
function describeTakeStatus(
  t: TFunction,
  { phase, take }: RecorderState
): NotificationContent | null {
  if (phase === 'idle' || phase === 'saveFailed') return null
  const minutes = take
    ? Math.floor(take.frameCount / take.sampleRateHz / 60)
    : 0
  const body = joinFacts(
    take?.segments.at(-1)?.inputName ?? false,
    take !== null && formatAudioFormat(t, take.format),
    minutes > 0 && t('recorder.minutes', { minutes })
  )
  return {
    title: t(`recorder.phases.${phase}`),
    body,
    channelName: t('recorder.channels.status'),
  }
}

/**
 * Connects the recorder to the engine, and tells the user what happens to a take wherever they
 * are: toasts, alerts and the ongoing notification. Returns the function that stops.
 */
export function watchRecorder(
  { services, t, toasts }: FeatureDependencies,
  recorder: RecorderStore,
  inputList: InputListStore
): () => void {
  const { audioEngine, clock, device, notifier } = services
  const { handleEngineEvent, refreshTake, refreshPeaks, refreshFreeSpace } =
    recorder.getState()
  let shownStatusJson: string | null = null
  let lowSpaceTakeId: string | null = null
  let stopInterval: (() => void) | null = null

  /** A take goes on without its notifications. */
  function ignoreFailure(): void {}

  /** In any other state, starting Android's microphone service can crash the app. */
  function canStartService(): boolean {
    return (
      device.isInForeground() && inputList.getState().permission === 'granted'
    )
  }

  function updateStatus(): void {
    const status = describeTakeStatus(t, recorder.getState())
    if (!status || JSON.stringify(status) === shownStatusJson) return
    if (shownStatusJson === null && !canStartService()) return
    shownStatusJson = JSON.stringify(status)
    notifier.showTakeStatus(status).catch(() => {
      // The service may not be running, so the next update in the foreground starts it.
      shownStatusJson = null
    })
  }

  function hideStatus(): void {
    shownStatusJson = null
    notifier.hideTakeStatus().catch(ignoreFailure)
  }

  function raiseAlert({ message, icon }: TakeAlert): void {
    const state = getCaptureState(recorder.getState().take?.events ?? [])
    const isAudible = state === 'interrupted' || state === 'stopped'
    toasts.getState().showToast({ message, icon, isSilent: !isAudible })
    // A call covers the app a moment after it interrupts, so a stop is always notified.
    if (device.isInForeground() && !isAudible) return
    notifier
      .showAlert({
        title: t(`recorder.alertTitles.${state}`),
        body: message,
        channelName: t(
          isAudible ? 'recorder.channels.stops' : 'recorder.channels.warnings'
        ),
        isAudible,
      })
      .catch(ignoreFailure)
  }

  function warnOfLowSpaceOnce({ phase, take, freeBytes }: RecorderState): void {
    if (!take || take.id === lowSpaceTakeId || !isCapturePhase(phase)) return
    // Below the minimum, the engine stops the take and that alert says why.
    if (
      freeBytes === null ||
      freeBytes >= LOW_SPACE_BYTES ||
      freeBytes < MIN_FREE_BYTES
    )
      return
    lowSpaceTakeId = take.id
    raiseAlert({ message: describeLowSpace(t, freeBytes), icon: 'hard-drive' })
  }

  async function refreshStatus(): Promise<void> {
    await Promise.all([refreshTake(), refreshFreeSpace()])
    updateStatus()
  }

  function handlePhaseChange(state: RecorderState): void {
    if (describeTakeStatus(t, state)) updateStatus()
    else hideStatus()
    stopInterval?.()
    stopInterval = isCapturePhase(state.phase)
      ? clock.startBackgroundInterval(
          refreshStatus,
          BACKGROUND_REFRESH_INTERVAL_MS
        )
      : null
  }

  const listenerRemovers = [
    audioEngine.addEventListener(handleEngineEvent),
    device.addForegroundListener((isInForeground) => {
      if (isInForeground) void refreshStatus().then(refreshPeaks)
    }),
    recorder.subscribe((state, previous) => {
      if (state.phase !== previous.phase) handlePhaseChange(state)
      if (state.take && state.take.journal !== previous.take?.journal) {
        listNewAlerts(t, state.take, previous.take).forEach(raiseAlert)
        updateStatus()
      }
      warnOfLowSpaceOnce(state)
    }),
  ]

  return () => {
    listenerRemovers.forEach((removeListener) => removeListener())
    stopInterval?.()
  }
}
