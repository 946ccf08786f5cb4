import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"

import { Text } from "@/components/ui/text"
import { useOnline } from "@/hooks/useOnline"
import { loadOfflineDictionary } from "@/lib/dictionary/read-dictionary"

/** Readies the offline dictionary while online, and says that results are limited while not. */
export function OfflineNote(): ReactNode {
  const { t } = useTranslation()
  const online = useOnline()
  useEffect(() => {
    if (online) loadOfflineDictionary()
  }, [online])
  if (online) return null
  return (
    <Text variant="caption" className="bg-orange-tint px-4 py-1.5 text-orange-ink">
      {t("dictionary.limited")}
    </Text>
  )
}
