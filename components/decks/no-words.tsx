import type { ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/notice"

export function NoWords(): ReactNode {
  const { t } = useTranslation()
  const action = { label: t("decks.openDictionary"), onPress: () => router.push("/dictionary") }
  return (
    <Notice
      icon="Layers"
      tone="purple"
      title={t("decks.none")}
      message={t("decks.noneHint")}
      action={action}
    />
  )
}
