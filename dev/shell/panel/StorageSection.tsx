import { PanelSection } from './PanelSection'
import { WorldCheckbox } from './WorldCheckbox'
import { WorldSelect, type Option } from './WorldSelect'

const DAY_MS = 24 * 60 * 60 * 1000

const FREE_SPACE_OPTIONS = [1000, 201, 150, 51, 40, 0].map(
  (megabytes): Option<number> => [megabytes * 1e6, `${megabytes} MB`]
)

export function StorageSection() {
  return (
    <PanelSection title="Disk and clock">
      <WorldSelect
        label="Free on disk"
        field="freeBytes"
        options={[[null, 'As this computer'], ...FREE_SPACE_OPTIONS]}
      />
      <WorldSelect
        label="Writes"
        field="writeError"
        options={[
          [null, 'Succeed'],
          ['storageFull', 'Fail: disk full'],
          ['ioFailed', 'Fail: I/O error'],
        ]}
      />
      <WorldCheckbox label="Stall the disk" field="isStorageStalled" />
      <WorldSelect
        label="Clock"
        field="clockOffsetMs"
        options={[
          [-DAY_MS, '1 day behind'],
          [0, 'On time'],
          [DAY_MS, '1 day ahead'],
          [29 * DAY_MS, '29 days ahead'],
          [31 * DAY_MS, '31 days ahead'],
        ]}
      />
    </PanelSection>
  )
}
