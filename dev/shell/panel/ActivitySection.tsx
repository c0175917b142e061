import { NotificationList } from '../NotificationList'
import { usePhoneState } from '../SocketContext'
import { PanelSection } from './PanelSection'

export function ActivitySection() {
  const { openInputs, receivedFiles } = usePhoneState()
  const receivedFile = receivedFiles.at(-1)
  return (
    <PanelSection title="What the phone sees">
      <dl>
        <dt>Open inputs</dt>
        <dd>{openInputs.length}</dd>
      </dl>
      {receivedFile && (
        <p className={receivedFile.copyPath ? 'hint' : 'error'}>
          Another app {receivedFile.copyPath ? 'received' : 'could not read'}{' '}
          {receivedFile.fileName} ({receivedFile.mimeType}).
        </p>
      )}
      <NotificationList />
    </PanelSection>
  )
}
