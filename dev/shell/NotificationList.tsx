import { usePhoneState } from './SocketContext'

const MAX_ALERT_COUNT = 3

export function NotificationList() {
  const { takeNotification, alerts } = usePhoneState()
  const latestAlerts = alerts.slice(-MAX_ALERT_COUNT).reverse()
  const notifications = takeNotification
    ? [takeNotification, ...latestAlerts]
    : latestAlerts
  if (notifications.length === 0) {
    return <p className="hint">No notifications</p>
  }
  return (
    <ul className="notifications" aria-label="Notifications">
      {notifications.map(({ title, body }, index) => (
        <li key={index}>
          <strong>{title}</strong> {body}
        </li>
      ))}
    </ul>
  )
}
