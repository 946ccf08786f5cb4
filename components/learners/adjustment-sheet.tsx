import type { ReactNode } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import * as z from "zod"

import { Button } from "@/components/ui/button"
import { FailureCallout } from "@/components/ui/callout"
import { FormField } from "@/components/ui/form-field"
import { Sheet } from "@/components/ui/sheet"
import { halfWidth } from "@/core/contract/fields"
import { ROUTES } from "@/core/contract/routes"
import { useAction } from "@/hooks/useAction"
import { useRequestId } from "@/hooks/useRequestId"

const { delta, note } = ROUTES.adjustTickets.body.shape
/** A Japanese keyboard types its minus key as ー or −. */
const typedNumber = z.string().transform((text) => Number(halfWidth(text).replace(/[ー−]/, "-")))
const formSchema = z.object({ delta: typedNumber.pipe(delta), note })

interface AdjustmentSheetProps {
  learnerId: string
  onClose(): void
}

export function AdjustmentSheet({ learnerId, onClose }: AdjustmentSheetProps): ReactNode {
  const { t } = useTranslation()
  const idOf = useRequestId()
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema) })
  const adjust = useAction("adjustTickets", {
    done: t("common.saved"),
    onSuccess: onClose,
    onError() {},
  })
  const submit = handleSubmit((body) =>
    adjust.mutate({ params: { id: learnerId }, body: { ...body, id: idOf(body.delta) } }),
  )
  return (
    <Sheet title={t("staff.adjust")} onClose={onClose}>
      <FormField
        control={control}
        name="delta"
        label={t("staff.delta")}
        hint={t("staff.deltaHint")}
        keyboardType="numbers-and-punctuation"
      />
      <FormField
        control={control}
        name="note"
        label={t("staff.reason")}
        hint={t("staff.reasonHint")}
      />
      <FailureCallout error={adjust.error} />
      <Button label={t("common.save")} busy={adjust.isPending} onPress={submit} />
    </Sheet>
  )
}
