import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Shortcut } from "@/components/ui/shortcut"

export function ReferenceShortcuts(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Shortcut
        icon="BookA"
        href="/dictionary"
        title={t("dictionary.title")}
        subtitle={t("home.dictionaryHint")}
      />
      <Shortcut
        icon="BookOpen"
        href="/materials"
        title={t("materials.title")}
        subtitle={t("home.materialsHint")}
      />
    </>
  )
}
