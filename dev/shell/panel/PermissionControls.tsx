import { usePhoneState } from '../SocketContext'
import { WorldSelect, type Option } from './WorldSelect'

const ANSWER_OPTIONS: Option<'granted' | 'denied'>[] = [
  ['granted', 'Granted'],
  ['denied', 'Denied'],
]

export function PermissionControls() {
  const { world } = usePhoneState()
  return (
    <>
      <WorldSelect
        label="Mic access"
        field="microphonePermission"
        options={[...ANSWER_OPTIONS, ['undetermined', 'Not yet asked']]}
      />
      {world.microphonePermission === 'undetermined' && (
        <WorldSelect
          label="When asked"
          field="microphonePromptAnswer"
          options={ANSWER_OPTIONS}
        />
      )}
      <WorldSelect
        label="Alerts"
        field="notificationPermission"
        options={ANSWER_OPTIONS}
      />
      <WorldSelect
        label="Location"
        field="locationPermission"
        options={ANSWER_OPTIONS}
      />
    </>
  )
}
