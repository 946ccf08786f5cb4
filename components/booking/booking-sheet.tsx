import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Avatar } from "@/components/ui/avatar"
import { Button } from "@/components/ui/button"
import { FailureCallout } from "@/components/ui/callout"
import { Grid, GridCell } from "@/components/ui/grid"
import { Loaded } from "@/components/ui/loaded"
import { Select } from "@/components/ui/select"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import type { Entitlement } from "@/core/contract/paying"
import type { Slot, Teacher } from "@/core/contract/teachers"
import { choosePayment } from "@/core/paying/payment"
import { useAction } from "@/hooks/useAction"
import { useApi } from "@/hooks/useApi"
import { useFormats } from "@/hooks/useFormats"
import { useRequestId } from "@/hooks/useRequestId"
import { useUnitChoices } from "@/hooks/useUnitChoices"
import { reasonOf } from "@/lib/api/failure"
import { allowReminders } from "@/lib/reminders/lesson-reminders"
import { usePreferences } from "@/stores/preferences"
import { showFailure } from "@/stores/toast"
import { PaymentSummary } from "./payment-summary"

const SLOT_IS_GONE = ["slot_taken", "slot_closed", "too_late"]

interface BookingSheetProps {
  teacher: Teacher
  slot: Slot
  /** The open slot right after, which a 50-minute lesson needs. */
  following: Slot | undefined
  onClose(): void
}

export function BookingSheet({ teacher, slot, following, onClose }: BookingSheetProps): ReactNode {
  const { t } = useTranslation()
  const entitlement = useApi("entitlement", {})
  const [second, setSecond] = useState(
    entitlement.data?.plan?.plan_code === "daily50" ? following : undefined,
  )
  const [unitId, setUnitId] = useState("")
  const idOf = useRequestId()
  const lesson = { starts_at: slot.starts_at, minutes: second ? 50 : 25 } as const

  const book = useAction("book", {
    done: t("booking.done"),
    onSuccess() {
      onClose()
      if (router.canDismiss()) router.dismissAll()
      router.navigate("/lessons")
      if (usePreferences.getState().reminders) allowReminders()
    },
    onError(error) {
      if (!SLOT_IS_GONE.includes(reasonOf(error))) return
      showFailure(error)
      onClose()
    },
  })

  function showPlans(): void {
    onClose()
    router.push("/plans")
  }

  function paying(held: Entitlement): ReactNode {
    const payment = choosePayment(held, lesson)
    const { paid_by } = payment
    const order = {
      slot_ids: second ? [slot.id, second.id] : [slot.id],
      minutes: lesson.minutes,
      material_unit_id: unitId || null,
    }
    const headers = { "idempotency-key": idOf(lesson.minutes) }
    return (
      <>
        <PaymentSummary payment={payment} lesson={lesson} balance={held.tickets} />
        <FailureCallout error={book.error} />
        {paid_by ? (
          <Button
            size="large"
            label={t("booking.confirm")}
            busy={book.isPending}
            onPress={() => book.mutate({ headers, body: { ...order, paid_by } })}
          />
        ) : (
          <Button size="large" label={t("plans.title")} onPress={showPlans} />
        )}
      </>
    )
  }

  return (
    <Sheet title={t("booking.confirmTitle")} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <Avatar photoUrl={teacher.photo_url} />
        <View className="flex-1">
          <Text variant="header">{useFormats().lessonTime(lesson)}</Text>
          <Text variant="secondary">{teacher.display_name}</Text>
        </View>
      </View>
      <Grid columns={2}>
        <GridCell
          label={t("booking.minutes", { n: 25 })}
          look={second ? "plain" : "current"}
          onPress={() => setSecond(undefined)}
        />
        <GridCell
          label={t("booking.minutes", { n: 50 })}
          note={following || second ? undefined : t("booking.nextSlotTaken")}
          look={second ? "current" : "plain"}
          disabled={!following}
          onPress={() => setSecond(following)}
        />
      </Grid>
      <Select
        label={t("booking.material")}
        choices={useUnitChoices()}
        value={unitId}
        onChange={setUnitId}
      />
      <Loaded query={entitlement}>{paying}</Loaded>
    </Sheet>
  )
}
