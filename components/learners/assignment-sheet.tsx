import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { PagedCard } from "@/components/ui/paged-list"
import { Row } from "@/components/ui/row"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import type { ReplyOf } from "@/core/contract/routes"
import { useAction } from "@/hooks/useAction"
import { usePages } from "@/hooks/usePages"

interface AssignmentSheetProps {
  learner: ReplyOf<"learner">
  onClose(): void
}

export function AssignmentSheet({
  learner: { id, dedicated },
  onClose,
}: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation()
  const teachers = usePages("teachers", { query: {} }, (reply) => reply.teachers)
  const { mutate } = useAction("assignTeacher", { done: t("common.saved"), onSuccess: onClose })
  const assign = (teacher_id: string | null): void =>
    mutate({ params: { id }, body: { teacher_id } })
  return (
    <Sheet title={t("staff.dedicatedTeacher")} onClose={onClose}>
      <Text variant="secondary">{t("staff.assignHint")}</Text>
      <PagedCard
        pages={teachers}
        empty={t("booking.noTeachers")}
        row={(teacher) => (
          <Row
            key={teacher.id}
            title={teacher.display_name}
            checked={teacher.id === dedicated?.teacher_id}
            onPress={() => assign(teacher.id)}
          />
        )}
      />
      {dedicated && (
        <Button variant="outline" label={t("staff.endCourse")} onPress={() => assign(null)} />
      )}
    </Sheet>
  )
}
