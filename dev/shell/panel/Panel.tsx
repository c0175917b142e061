import { AccessoriesSection } from './AccessoriesSection'
import { ActivitySection } from './ActivitySection'
import { InputFaultsSection } from './InputFaultsSection'
import { PanelSection } from './PanelSection'
import { PermissionControls } from './PermissionControls'
import { PhoneSection } from './PhoneSection'
import { SoundSection } from './SoundSection'
import { StorageSection } from './StorageSection'
import { WorldSelect } from './WorldSelect'

/** No control here may share a role and name with one of the app's, or tests would find both. */
export function Panel({ onRemountApp }: { onRemountApp: () => void }) {
  return (
    <aside className="panel" aria-labelledby="panel-title">
      <header>
        <h2 id="panel-title">Simulator</h2>
        <p className="hint">
          The real app and audio core, on a simulated phone.
        </p>
      </header>
      <div className="panel-columns">
        <div>
          <PhoneSection onRemountApp={onRemountApp} />
          <SoundSection />
          <AccessoriesSection />
        </div>
        <div>
          <InputFaultsSection />
          <StorageSection />
          <PanelSection title="Permissions and geocoder">
            <PermissionControls />
            <WorldSelect
              label="Geocoder"
              field="streetLookup"
              options={[
                ['found', 'Finds a street'],
                ['noStreet', 'Finds none'],
                ['stale', 'Old position'],
                ['fails', 'Fails'],
                ['hangs', 'Never answers'],
              ]}
            />
          </PanelSection>
        </div>
      </div>
      <ActivitySection />
    </aside>
  )
}
