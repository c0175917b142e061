import { format } from 'date-fns/format'
import { useEffect, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { NotificationList } from './NotificationList'
import { PermissionControls } from './panel/PermissionControls'
import { usePhoneState, useSocket, useWorld } from './SocketContext'
import { usePhoneDate } from './usePhoneDate'

type CoverProps = {
  title: string
  actionLabel: string
  onAction: () => void
  children?: ReactNode
}

/** While this is mounted, styles/phone.css hides the app. */
function Cover({ title, actionLabel, onAction, children }: CoverProps) {
  return (
    <section className="system-screen" aria-label={title}>
      <h2>{title}</h2>
      {children}
      <button className="main-action" onClick={onAction}>
        {actionLabel}
      </button>
    </section>
  )
}

function LockScreen() {
  const { updateWorld } = useWorld()
  const date = usePhoneDate()
  return (
    <Cover
      title="Locked"
      actionLabel="Unlock"
      onAction={() => updateWorld({ isLocked: false })}
    >
      <p className="lock-time">{format(date, 'HH:mm')}</p>
      <p>{format(date, 'EEEE d MMMM')}</p>
      <NotificationList />
    </Cover>
  )
}

function RecordingsPath() {
  const { callSystem } = useSocket().connection
  const [path, setPath] = useState('')
  useEffect(() => {
    void callSystem('getDirectories').then(({ recordings }) =>
      setPath(recordings)
    )
  }, [callSystem])
  return (
    <p>
      The app’s folder is on this computer, at <code>{path}</code>
    </p>
  )
}

const SYSTEM_APPS = {
  home: { title: 'Home screen', content: <NotificationList /> },
  settings: { title: 'System settings', content: <PermissionControls /> },
  files: { title: 'Files', content: <RecordingsPath /> },
}

const DISCONNECTED_TITLES = {
  replaced: 'This phone is open in another tab',
  closed: 'The preview server is not running',
}

/** What the phone shows in place of the app, if anything. */
export function SystemScreen() {
  const socket = useSocket()
  const socketStatus = useStore(socket.statusStore)
  const { processId } = usePhoneState()
  const { world, updateWorld } = useWorld()

  if (socketStatus !== 'open') {
    return (
      <Cover
        title={DISCONNECTED_TITLES[socketStatus]}
        actionLabel="Reconnect"
        onAction={() => location.reload()}
      />
    )
  }
  if (world.isLocked) return <LockScreen />
  if (processId === null) {
    return (
      <Cover
        title="Baretake is closed"
        actionLabel="Launch Baretake"
        onAction={() => socket.sendMessage({ type: 'forceClose' })}
      />
    )
  }
  if (world.foregroundApp === 'baretake') return null

  const { title, content } = SYSTEM_APPS[world.foregroundApp]
  return (
    <Cover
      title={title}
      actionLabel="Return to Baretake"
      onAction={() => updateWorld({ foregroundApp: 'baretake' })}
    >
      {content}
    </Cover>
  )
}
