// The browser entry point: hands the simulated phone's services to App.
import { createRoot } from 'react-dom/client'
import App from '../App'
import { createBrowserServices } from './browser/createBrowserServices'
import {
  publishMicrophones,
  serveMicrophones,
} from './browser/microphones/computerMicrophones'
import { PhoneSocket } from './browser/PhoneSocket'
import { Shell } from './shell/Shell'
import { SocketContext } from './shell/SocketContext'

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id)
  if (!element) throw new Error(`index.html has no element with id "${id}"`)
  return element
}

/** The app's JavaScript ends and starts with its process. */
function reloadWithProcess({ store }: PhoneSocket): void {
  const unsubscribe = store.subscribe(({ processId }, previous) => {
    if (processId === previous.processId) return
    unsubscribe()
    location.reload()
  })
}

/** An open Modal takes back any focus that the document reports outside it. */
function exemptFromFocusTrap(element: HTMLElement): void {
  function handleFocus(event: FocusEvent) {
    if (event.composedPath().includes(element)) event.stopPropagation()
  }
  window.addEventListener('focus', handleFocus, { capture: true })
}

const socket = new PhoneSocket()
serveMicrophones(socket)
await socket.connected
reloadWithProcess(socket)
const { processId } = socket.store.getState()
await publishMicrophones(socket)

const services = createBrowserServices(socket.connection)
const appRoot = createRoot(getElement('app'))

function mountApp(): void {
  if (processId === null) return
  appRoot.render(<App key={crypto.randomUUID()} services={services} />)
}

mountApp()
exemptFromFocusTrap(getElement('shell'))
createRoot(getElement('shell')).render(
  <SocketContext value={socket}>
    <Shell processId={processId} onRemountApp={mountApp} />
  </SocketContext>
)
