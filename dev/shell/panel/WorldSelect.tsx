import { useId } from 'react'
import type { World } from '../../common/world'
import { useWorld } from '../SocketContext'

export type Option<Value> = [value: Value, label: string]

type WorldSelectProps<Field extends keyof World> = {
  label: string
  field: Field
  options: Option<World[Field]>[]
}

export function WorldSelect<Field extends keyof World>({
  label,
  field,
  options,
}: WorldSelectProps<Field>) {
  const { world, updateWorld } = useWorld()
  const id = useId()
  return (
    <div className="control">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={JSON.stringify(world[field])}
        onChange={({ target }) =>
          updateWorld({ [field]: JSON.parse(target.value) })
        }
      >
        {options.map(([value, optionLabel]) => (
          <option key={optionLabel} value={JSON.stringify(value)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  )
}
