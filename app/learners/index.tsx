import type { ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Avatar } from "@/components/ui/avatar"
import { Badge } from "@/components/ui/badge"
import { PagedList } from "@/components/ui/paged-list"
import { Row } from "@/components/ui/row"
import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { usePages } from "@/hooks/usePages"
import { useProfile } from "@/hooks/useProfile"
import { useTypedText } from "@/hooks/useTypedText"

export default function LearnersScreen(): ReactNode {
  const { t } = useTranslation()
  const teaches = useProfile().role === "teacher"
  const typed = useTypedText()
  const learners = usePages(
    "learners",
    { query: { q: typed.text } },
    (reply) => reply.learners,
    true,
  )
  return (
    <Screen layout="fill" title={<SearchField label={t("staff.findLearner")} typed={typed} />}>
      <PagedList
        pages={learners}
        empty={{
          icon: "Users",
          title: t("staff.noLearners"),
          message: t(teaches ? "staff.ownLearnersHint" : "staff.findHint"),
        }}
        row={({ id, display_name, email, level, sample }) => (
          <Row
            leading={<Avatar />}
            title={display_name}
            subtitle={email ?? t(`common.${level}`)}
            trailing={sample && <Badge tone="amber" label={t("common.sample")} />}
            onPress={() => router.push(`/learners/${id}`)}
          />
        )}
      />
    </Screen>
  )
}
