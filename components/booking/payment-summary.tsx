import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Callout } from "@/components/ui/callout"
import { Card } from "@/components/ui/card"
import { Fact } from "@/components/ui/fact"
import { ZoneNote } from "@/components/lessons/zone-note"
import { cancellation } from "@/core/lessons/outcome"
import { type LessonTime, refundDeadline } from "@/core/lessons/timing"
import type { Payment } from "@/core/paying/payment"
import { useFormats } from "@/hooks/useFormats"
import { useNow } from "@/hooks/useNow"

interface PaymentSummaryProps {
  payment: Payment
  lesson: LessonTime
  balance: number
}

/** What pays for a lesson and until when it can be cancelled free, or why nothing can pay. */
export function PaymentSummary({ payment, lesson, balance }: PaymentSummaryProps): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const { refund } = cancellation(lesson, "learner", useNow())
  if (payment.paid_by === null) return <Callout tone="amber" text={t(`reason.${payment.reason}`)} />

  const byTicket = payment.paid_by === "ticket"
  const payer = byTicket
    ? t("booking.ticketCost", { n: payment.tickets, left: balance - payment.tickets })
    : t(`booking.${payment.paid_by}`)
  return (
    <>
      {byTicket && payment.gap && (
        <Callout
          tone="amber"
          text={`${t(`reason.${payment.gap}`)}\n${t("booking.ticketsInstead")}`}
        />
      )}
      <Card className="gap-2">
        <Fact label={t("booking.paidBy")} value={payer} />
        <Fact
          label={t("booking.freeUntil")}
          value={
            refund ? formats.dateTime(refundDeadline(lesson.starts_at)) : t("booking.noRefund")
          }
        />
        <ZoneNote at={lesson.starts_at} />
      </Card>
    </>
  )
}
