import { useState } from 'react'
import { requestMicrophones } from '../../browser/microphones/computerMicrophones'
import { getErrorMessage } from '../../common/getErrorMessage'
import { usePhoneState, useSocket } from '../SocketContext'
import { PanelSection } from './PanelSection'
import { WorldCheckbox } from './WorldCheckbox'
import { WorldSelect } from './WorldSelect'

export function AccessoriesSection() {
  const socket = useSocket()
  const { world } = usePhoneState()
  const [requestResult, setRequestResult] = useState('')

  function handleRequestMicrophones() {
    requestMicrophones(socket).then(
      () => setRequestResult('They are now in the app’s list of inputs.'),
      (error) => setRequestResult(`Not available: ${getErrorMessage(error)}`)
    )
  }

  return (
    <PanelSection title="Accessories">
      <WorldCheckbox label="Connect earbuds" field="hasEarbuds" />
      <WorldCheckbox label="Plug in a headset" field="hasHeadset" />
      <WorldCheckbox label="Plug in an interface" field="hasInterface" />
      {world.hasInterface && (
        <>
          <WorldSelect
            label="Interface rate"
            field="interfaceSampleRateHz"
            options={[
              [44100, '44,100 Hz'],
              [48000, '48,000 Hz'],
              [96000, '96,000 Hz'],
            ]}
          />
          <WorldCheckbox
            label="Sound on its right input only"
            field="isInterfaceRightOnly"
          />
        </>
      )}
      <button onClick={handleRequestMicrophones}>
        Use this computer’s mics
      </button>
      {requestResult !== '' && (
        <p className="hint" role="status">
          {requestResult}
        </p>
      )}
    </PanelSection>
  )
}
