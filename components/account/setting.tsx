import { type ReactNode, useState } from "react"

import { Icon, type IconName } from "@/components/ui/icon"
import { Row } from "@/components/ui/row"

interface SettingProps {
  icon: IconName
  title: string
  value?: string
  danger?: boolean
  /** The sheet that the row opens. */
  children(sheet: { title: string; onClose(): void }): ReactNode
}

export function Setting({ icon, title, value, danger, children }: SettingProps): ReactNode {
  const [open, setOpen] = useState(false)
  const leading = <Icon name={icon} size={22} colour={danger ? "red-ink" : "ink"} />
  return (
    <>
      <Row
        leading={leading}
        title={title}
        subtitle={value}
        danger={danger}
        onPress={() => setOpen(true)}
      />
      {open && children({ title, onClose: () => setOpen(false) })}
    </>
  )
}
