import { useSocket } from '../SocketContext'
import { MIC_OPTIONS } from './micOptions'
import { PanelSection } from './PanelSection'
import { WorldCheckbox } from './WorldCheckbox'
import { WorldSelect } from './WorldSelect'

export function InputFaultsSection() {
  const socket = useSocket()

  function handleDropFrames() {
    socket.sendMessage({ type: 'dropFrames', durationMs: 500 })
  }

  return (
    <PanelSection title="Input faults">
      <WorldSelect
        label="Interruption"
        field="interruption"
        options={[
          [null, 'None'],
          ['call', 'Call'],
          ['alarm', 'Alarm'],
          ['silenced', 'Input silenced'],
        ]}
      />
      <WorldSelect
        label="Buffers"
        field="inputFault"
        options={[
          [null, 'Normal'],
          ['zeros', 'Only zeros'],
          ['noBuffers', 'None arrive'],
        ]}
      />
      <WorldSelect
        label="Fails to open"
        field="failingMic"
        options={[[null, 'None'], ...MIC_OPTIONS]}
      />
      <WorldSelect
        label="Ignored choice"
        field="ignoredMic"
        options={[
          [null, 'None'],
          ...MIC_OPTIONS.filter(([micId]) => micId !== 'bottom'),
        ]}
      />
      <WorldCheckbox
        label="Unprocessed at the bottom only"
        field="isUnprocessedBottomOnly"
      />
      <button onClick={handleDropFrames}>Drop 0.5 s of frames</button>
    </PanelSection>
  )
}
