import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { ThreadChat } from "@/components/threads/thread-chat"
import { useApi } from "@/hooks/useApi"

export default function SupportScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t("common.support")} layout="fill">
      <Loaded query={useApi("supportThread", {})} shape="rows">
        {(thread) => <ThreadChat thread={thread} />}
      </Loaded>
    </Screen>
  )
}
