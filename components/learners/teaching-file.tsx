import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Shortcut } from "@/components/ui/shortcut"
import { TextForm } from "@/components/ui/text-form"
import { type CurriculumStep, stepSchema } from "@/core/contract/learners"
import { type ReplyOf, ROUTES } from "@/core/contract/routes"
import { useChange } from "@/hooks/useAction"
import { api } from "@/lib/api/client"
import { CurriculumSteps } from "./curriculum-steps"

interface TeachingFileProps {
  learner: ReplyOf<"learner">
}

/** A teacher's notes on a learner, and a dedicated learner's curriculum. */
export function TeachingFile({ learner: { id, notes, dedicated } }: TeachingFileProps): ReactNode {
  const { t } = useTranslation()
  const params = { id }
  const write = (curriculum: CurriculumStep[]): Promise<unknown> =>
    api("writeCurriculum", { params, body: { curriculum } })
  const change = useChange(write)
  const steps = dedicated?.curriculum ?? []

  return (
    <>
      {dedicated && (
        <>
          <Shortcut
            icon="MessageCircle"
            href={`/threads/${dedicated.thread_id}`}
            title={t("chat.message")}
            subtitle={t("chat.dedicated")}
          />
          <Card title={t("staff.curriculum")}>
            {steps.length > 0 && (
              <Card
                rows={
                  <CurriculumSteps
                    steps={change.isPending ? change.variables : steps}
                    onChange={change.mutate}
                  />
                }
              />
            )}
            <TextForm
              key={steps.length}
              label={t("staff.newStep")}
              hint={t("staff.curriculumHint")}
              rule={stepSchema.shape.title}
              action={t("staff.addStep")}
              onSave={(title) => write([...steps, { title, done: false }])}
            />
          </Card>
        </>
      )}
      <Card>
        <TextForm
          key={notes}
          label={t("staff.notes")}
          hint={t("staff.notesHint")}
          rule={ROUTES.writeLearnerNotes.body.shape.notes}
          saved={notes}
          draft={`learner:${id}`}
          done={t("common.saved")}
          onSave={(text) => api("writeLearnerNotes", { params, body: { notes: text } })}
        />
      </Card>
    </>
  )
}
