import type { ReactNode } from 'react'

type PanelSectionProps = { title: string; children: ReactNode }

export function PanelSection({ title, children }: PanelSectionProps) {
  return (
    <section className="panel-section">
      <h3>{title}</h3>
      {children}
    </section>
  )
}
