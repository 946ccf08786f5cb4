import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { OpenRoom } from "@/components/room/open-room"
import { OutsideRoom } from "@/components/room/outside-room"
import { roomStatus } from "@/core/lessons/outcome"
import { useApi } from "@/hooks/useApi"
import { useByClock } from "@/hooks/useNow"
import { useRouteId } from "@/hooks/useRouteId"

export default function RoomScreen(): ReactNode {
  const { t } = useTranslation()
  const query = useApi("booking", useRouteId())
  const { data } = query
  const [left, setLeft] = useState(false)
  // Only the server declares a no-show: a copy that missed the other's arrival must end no call.
  const status = useByClock((now) =>
    data
      ? roomStatus({ ...data, state: data.state === "booked" ? "in_progress" : data.state }, now)
      : "room_not_open",
  )

  if (data && status === "open" && !left)
    return <OpenRoom booking={data} onLeave={() => setLeft(true)} />
  return (
    <Screen title={t("room.title")}>
      <Loaded query={query}>
        {(booking) => (
          <OutsideRoom booking={booking} status={status} onRejoin={() => setLeft(false)} />
        )}
      </Loaded>
    </Screen>
  )
}
