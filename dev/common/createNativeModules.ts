import { EngineError } from '@/services/EngineError'
import type { NativeModules } from '../../modules/audio-engine/src/createNativeClient'
import { createEmitter } from './createEmitter'
import type { PhoneConnection } from './SystemCalls'
import type { World } from './world'

function interruptsPlayback(world: World, previous: World): boolean {
  return (
    (world.interruption === 'call' && previous.interruption !== 'call') ||
    (previous.hasEarbuds && !world.hasEarbuds) ||
    (previous.hasHeadset && !world.hasHeadset)
  )
}

/** Stands in for the two TurboModules, beneath the adapter that the phones use. */
export function createNativeModules({
  store,
  callSystem,
  addEventListener,
}: PhoneConnection): NativeModules {
  const coreEvents = createEmitter<string>()
  const inputChanges = createEmitter()
  const playbackInterruptions = createEmitter()
  let isPlaybackActive = false

  addEventListener((event) => {
    if (event.type === 'coreEvent') coreEvents.emit(event.json)
    else inputChanges.emit()
  })
  store.subscribe(({ world }, previous) => {
    if (isPlaybackActive && interruptsPlayback(world, previous.world)) {
      playbackInterruptions.emit()
    }
  })

  return {
    core: {
      executeCommand: (command, parameters) =>
        callSystem('executeCommand', command, parameters),
      onEvent: coreEvents.addListener,
    },
    platform: {
      // engine-host installs its engine when it starts.
      installEngine: async () => {},
      getMicrophonePermission: () => callSystem('getMicrophonePermission'),
      requestMicrophonePermission: () =>
        callSystem('requestMicrophonePermission'),
      listInputs: () => callSystem('listInputs'),
      async beginPlayback() {
        const { world, openInputs } = store.getState()
        if (world.phoneModel === 'ios' && openInputs.length > 0) {
          throw new EngineError('invalidState', 'an input stream is open')
        }
        isPlaybackActive = true
      },
      async endPlayback() {
        isPlaybackActive = false
      },
      getRecordingsDirectory: async () =>
        (await callSystem('getDirectories')).recordings,
      openRecordingsDirectory: () => callSystem('openSystemApp', 'files'),
      onInputsChanged: inputChanges.addListener,
      onPlaybackInterrupted: playbackInterruptions.addListener,
    },
  }
}
