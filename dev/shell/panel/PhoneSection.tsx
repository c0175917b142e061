import { stallJavaScript } from '../../browser/stallJavaScript'
import { useSocket, useWorld } from '../SocketContext'
import { PanelSection } from './PanelSection'
import { WorldCheckbox } from './WorldCheckbox'
import { WorldSelect } from './WorldSelect'

const MODEL_DESCRIPTIONS = {
  ideal: 'Hears every input at once, at any rate. Real phones do less.',
  ios: 'Hears one input at a time, and moves to whatever is plugged in.',
  android:
    'Doubles mono, stays on a wired accessory and refuses unprocessed input.',
}

export function PhoneSection({ onRemountApp }: { onRemountApp: () => void }) {
  const socket = useSocket()
  const { world, updateWorld } = useWorld()
  return (
    <PanelSection title="Phone">
      <WorldSelect
        label="Model"
        field="phoneModel"
        options={[
          ['ideal', 'Ideal'],
          ['ios', 'Like an iPhone'],
          ['android', 'Like an Android'],
        ]}
      />
      <p className="hint">{MODEL_DESCRIPTIONS[world.phoneModel]}</p>
      <WorldCheckbox label="Lock the screen" field="isLocked" />
      <div className="actions">
        <button onClick={() => updateWorld({ foregroundApp: 'home' })}>
          Leave the app
        </button>
        <button onClick={() => socket.sendMessage({ type: 'forceClose' })}>
          Force-close
        </button>
        <button onClick={onRemountApp}>Mount again</button>
        <button onClick={() => stallJavaScript(5000)}>
          Stall JavaScript 5 s
        </button>
      </div>
    </PanelSection>
  )
}
