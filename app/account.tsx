import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Fact } from "@/components/ui/fact"
import { Screen } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { DeviceSettings } from "@/components/account/device-settings"
import { LeavingSettings } from "@/components/account/leaving-settings"
import { ProfileSettings } from "@/components/account/profile-settings"
import { useProfile } from "@/hooks/useProfile"

const GROUPS = [
  ["account.profile", ProfileSettings],
  ["account.device", DeviceSettings],
  ["account.membership", LeavingSettings],
] as const

export default function AccountScreen(): ReactNode {
  const { t } = useTranslation()
  const { email, time_zone } = useProfile()
  return (
    <Screen title={t("account.title")}>
      <Card className="gap-2">
        <Fact label={t("auth.email")} value={email} />
        <Fact label={t("account.timeZone")} value={time_zone} />
      </Card>
      {GROUPS.map(([caption, Settings]) => (
        <View key={caption} className="mt-2 gap-2">
          <Text variant="secondary" role="heading" aria-level={2}>
            {t(caption)}
          </Text>
          <Card rows={<Settings />} />
        </View>
      ))}
    </Screen>
  )
}
