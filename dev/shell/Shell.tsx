import { useSyncExternalStore } from 'react'
import { Panel } from './panel/Panel'
import { usePhoneState } from './SocketContext'
import { SystemBars } from './SystemBars'
import { SystemScreen } from './SystemScreen'

/** The same breakpoint as in styles/phone.css. */
const wideWindowQuery = matchMedia('(min-width: 800px)')

function subscribeToWindowWidth(onChange: () => void) {
  wideWindowQuery.addEventListener('change', onChange)
  return () => wideWindowQuery.removeEventListener('change', onChange)
}

type ShellProps = {
  /** The app process that this page load belongs to. */
  processId: number | null
  onRemountApp: () => void
}

/** Everything on the page except the app. End-to-end tests wait on its data attributes. */
export function Shell({ processId, onRemountApp }: ShellProps) {
  const { worldRevision } = usePhoneState()
  const isWindowWide = useSyncExternalStore(
    subscribeToWindowWidth,
    () => wideWindowQuery.matches
  )
  return (
    <div
      className="shell"
      data-process-id={String(processId)}
      data-world-revision={worldRevision}
    >
      <SystemScreen />
      {isWindowWide && <SystemBars />}
      {isWindowWide && <Panel onRemountApp={onRemountApp} />}
    </div>
  )
}
