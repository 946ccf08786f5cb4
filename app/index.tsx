import type { ReactNode } from "react"
import { View } from "react-native"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { PasswordSheet } from "@/components/account/password-sheet"
import { LearnerHome } from "@/components/home/learner-home"
import { StaffHome } from "@/components/home/staff-home"
import { useProfile } from "@/hooks/useProfile"
import { useSession } from "@/stores/session"

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation()
  const { role, level, display_name, sample } = useProfile()
  const offerPassword = useSession((state) => state.offerPassword)
  const standing = t(`common.${role === "learner" ? level : role}`)

  return (
    <Screen>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="greeting" role="heading" numberOfLines={2}>
            {t("home.greeting", { name: display_name })}
          </Text>
          <Text variant="secondary">
            {sample ? `${standing} · ${t("common.sample")}` : standing}
          </Text>
        </View>
        <IconButton
          icon="Settings"
          colour="muted-ink"
          label={t("account.title")}
          onPress={() => router.push("/account")}
        />
      </View>
      {role === "learner" ? <LearnerHome /> : <StaffHome />}
      {offerPassword && (
        <PasswordSheet afterCode onClose={() => useSession.setState({ offerPassword: false })} />
      )}
    </Screen>
  )
}
