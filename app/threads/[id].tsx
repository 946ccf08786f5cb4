import { type ReactNode, useState } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { ThreadChat } from "@/components/threads/thread-chat"
import { useApi } from "@/hooks/useApi"
import { useProfile } from "@/hooks/useProfile"
import { useRouteId } from "@/hooks/useRouteId"
import { api } from "@/lib/api/client"
import { reasonOf } from "@/lib/api/failure"

export default function ThreadScreen(): ReactNode {
  const { t } = useTranslation()
  const { role } = useProfile()
  const request = useRouteId()
  const { data, error, refetch } = useApi("thread", request)
  const [closing, setClosing] = useState(false)
  const other = role === "learner" ? data?.assignee_name : data?.learner_name

  const actions = (
    <>
      {role === "learner" && data?.kind === "qa" && data.state !== "closed" && (
        <Button
          variant="outline"
          size="small"
          label={t("chat.close")}
          onPress={() => setClosing(true)}
        />
      )}
      {role === "support" && data && (
        <IconButton
          icon="User"
          label={t("staff.file")}
          onPress={() => router.push(`/learners/${data.learner_id}`)}
        />
      )}
    </>
  )
  return (
    <Screen title={other ?? t(`chat.${role}`)} action={actions} layout="fill">
      <Loaded query={{ data, error: data ? null : error, refetch }} shape="rows">
        {(thread) => <ThreadChat thread={thread} withdrawn={reasonOf(error) === "not_found"} />}
      </Loaded>
      {closing && (
        <ConfirmSheet
          variant="primary"
          title={t("chat.close")}
          message={t("chat.closeHint")}
          action={t("chat.confirmClose")}
          onConfirm={() => api("closeThread", request)}
          onClose={() => setClosing(false)}
        />
      )}
    </Screen>
  )
}
