import { format } from 'date-fns/format'
import { usePhoneState } from './SocketContext'
import { usePhoneDate } from './usePhoneDate'

/** The frame, the status bar with its microphone indicator, and the home bar. */
export function SystemBars() {
  const { openInputs } = usePhoneState()
  const date = usePhoneDate()
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar" data-time={format(date, 'HH:mm')}>
        {openInputs.length > 0 && <span className="microphone-indicator" />}
      </div>
      <div className="home-bar" />
    </div>
  )
}
