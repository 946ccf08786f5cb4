import type { ReactNode } from "react"
import { View } from "react-native"
import { type Href, router } from "expo-router"

import { Badge } from "./badge"
import { Card } from "./card"
import { Icon, type IconName } from "./icon"
import { Row } from "./row"

interface ShortcutProps {
  icon: IconName
  title: string
  subtitle: string
  href: Href
  /** How many things wait behind it. */
  count?: number
}

export function Shortcut({ icon, title, subtitle, href, count = 0 }: ShortcutProps): ReactNode {
  const square = (
    <View className="h-10 w-10 items-center justify-center rounded-lg bg-muted">
      <Icon name={icon} />
    </View>
  )
  const badge = count > 0 && <Badge tone="blue" label={String(count)} />
  return (
    <Card
      rows={
        <Row
          leading={square}
          title={title}
          subtitle={subtitle}
          trailing={badge}
          onPress={() => router.push(href)}
        />
      }
    />
  )
}
