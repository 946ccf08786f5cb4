import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/icon-button"
import { Row } from "@/components/ui/row"
import type { CurriculumStep } from "@/core/contract/learners"

interface CurriculumStepsProps {
  steps: CurriculumStep[]
  /** Given to the teacher, who ticks and removes steps. */
  onChange?(steps: CurriculumStep[]): void
}

export function CurriculumSteps({ steps, onChange }: CurriculumStepsProps): ReactNode {
  const { t } = useTranslation()
  const numbered = steps.map((step, index) => ({ step, title: `${index + 1}. ${step.title}` }))
  return numbered.map(({ step, title }) => (
    <Row
      key={title}
      title={title}
      subtitle={step.done ? t("materials.done") : undefined}
      checked={step.done}
      onPress={
        onChange &&
        (() =>
          onChange(steps.map((other) => (other === step ? { ...step, done: !step.done } : other))))
      }
      action={
        onChange && (
          <IconButton
            icon="X"
            colour="muted-ink"
            label={`${t("common.delete")}: ${title}`}
            onPress={() => onChange(steps.filter((other) => other !== step))}
          />
        )
      }
    />
  ))
}
