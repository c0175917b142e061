import { useState, type ChangeEvent } from 'react'
import { sendSoundFile } from '../../browser/sendSoundFile'
import type { World } from '../../common/world'
import { usePhoneState, useSocket } from '../SocketContext'
import { MIC_OPTIONS } from './micOptions'
import { PanelSection } from './PanelSection'
import { WorldCheckbox } from './WorldCheckbox'
import { WorldSelect, type Option } from './WorldSelect'

const SOUND_OPTIONS: Option<World['sound']>[] = [
  ['voice', 'Voice'],
  ['tone', 'Steady tone'],
  ['quiet', 'Quiet room'],
  ['overload', 'Overload'],
]

const LEVEL_OPTIONS = [0, -3, -6, -12, -20, -40, -60, -70].map(
  (levelDbfs): Option<number> => [levelDbfs, `${levelDbfs} dBFS`]
)

export function SoundSection() {
  const socket = useSocket()
  const { world, soundFileName } = usePhoneState()
  const [rejectedFileName, setRejectedFileName] = useState<string | null>(null)

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0]
    if (!file) return
    target.value = ''
    setRejectedFileName(null)
    sendSoundFile(socket, file).catch(() => setRejectedFileName(file.name))
  }

  function handleFastForward() {
    socket.sendMessage({ type: 'fastForward', durationMs: 60_000 })
  }

  return (
    <PanelSection title="Sound">
      <WorldSelect
        label="Source"
        field="sound"
        options={
          soundFileName === null
            ? SOUND_OPTIONS
            : [...SOUND_OPTIONS, ['file', soundFileName]]
        }
      />
      {world.sound === 'tone' && (
        <WorldSelect
          label="Tone amplitude"
          field="toneLevelDbfs"
          options={LEVEL_OPTIONS}
        />
      )}
      <WorldSelect
        label="Next to"
        field="soundPosition"
        options={MIC_OPTIONS}
      />
      <WorldCheckbox label="Noise floor" field="hasNoiseFloor" />
      <div className="actions">
        <label className="file-button">
          Use a sound file…
          <input type="file" accept="audio/*" onChange={handleFileChange} />
        </label>
        <button onClick={handleFastForward}>Add 1 min at once</button>
      </div>
      {rejectedFileName !== null && (
        <p className="error" role="alert">
          This browser cannot decode {rejectedFileName}.
        </p>
      )}
    </PanelSection>
  )
}
