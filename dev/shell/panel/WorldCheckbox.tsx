import type { World } from '../../common/world'
import { useWorld } from '../SocketContext'

type WorldCheckboxProps = {
  label: string
  field: Extract<keyof World, `is${string}` | `has${string}`>
}

export function WorldCheckbox({ label, field }: WorldCheckboxProps) {
  const { world, updateWorld } = useWorld()
  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        checked={world[field]}
        onChange={({ target }) => updateWorld({ [field]: target.checked })}
      />
    </label>
  )
}
