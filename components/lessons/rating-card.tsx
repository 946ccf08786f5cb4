import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Icon } from "@/components/ui/icon"
import type { Booking } from "@/core/contract/bookings"
import { useAction } from "@/hooks/useAction"

interface RatingCardProps {
  booking: Booking
}

export function RatingCard({ booking }: RatingCardProps): ReactNode {
  const { t } = useTranslation()
  const rate = useAction("rateLesson", { done: t("lessons.rated") })
  const shown = (rate.isPending ? rate.variables.body.rating : booking.rating) ?? 0
  return (
    <Card title={t("lessons.rateTitle")} className="items-center">
      <View role="radiogroup" className="flex-row">
        {[1, 2, 3, 4, 5].map((rating) => (
          <Pressable
            key={rating}
            role="radio"
            aria-checked={rating === shown}
            aria-label={t("lessons.stars", { n: rating })}
            onPress={() => rate.mutate({ params: { id: booking.id }, body: { rating } })}
            className="p-1.5 active:opacity-60"
          >
            <Icon
              name="Star"
              size={36}
              filled={rating <= shown}
              colour={rating <= shown ? "amber" : "muted-ink"}
            />
          </Pressable>
        ))}
      </View>
    </Card>
  )
}
