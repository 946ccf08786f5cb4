import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/badge"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { PagedCard } from "@/components/ui/paged-list"
import { Row } from "@/components/ui/row"
import { Text } from "@/components/ui/text"
import { BalanceTiles } from "@/components/plans/balance-tiles"
import { HoldingsCard } from "@/components/plans/holdings-card"
import type { ReplyOf } from "@/core/contract/routes"
import { useFormats } from "@/hooks/useFormats"
import { usePages } from "@/hooks/usePages"
import { AdjustmentSheet } from "./adjustment-sheet"
import { AssignmentSheet } from "./assignment-sheet"

interface SupportFileProps {
  learner: ReplyOf<"learner">
}

/** What support sees of a learner: the balance, the ledger and the dedicated course. */
export function SupportFile({ learner }: SupportFileProps): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const [sheet, setSheet] = useState<"adjust" | "assign" | null>(null)
  const close = (): void => setSheet(null)
  const ledger = usePages(
    "ledger",
    { params: { id: learner.id }, query: { limit: 10 } },
    (reply) => reply.rows,
  )
  const held = ledger.first?.entitlement
  const teacher = learner.dedicated?.teacher_name ?? t("staff.unassigned")

  return (
    <>
      {held && <BalanceTiles entitlement={held} />}
      {held && <HoldingsCard entitlement={held} />}
      <Button icon="Ticket" label={t("staff.adjust")} onPress={() => setSheet("adjust")} />
      <Card
        rows={
          <Row
            title={t("staff.dedicatedTeacher")}
            subtitle={teacher}
            onPress={() => setSheet("assign")}
          />
        }
      />
      <PagedCard
        title={t("staff.ledger")}
        pages={ledger}
        empty={t("staff.noLedger")}
        row={({ id, delta, reason, note, agent_name, created_at }) => (
          <Row
            key={id}
            title={t(reason === "adjustment" && !agent_name ? "staff.bonus" : `staff.${reason}`)}
            subtitle={formats.fullDateTime(created_at)}
            trailing={
              <Badge
                tone={delta > 0 ? "green" : "red"}
                label={delta > 0 ? `+${delta}` : `${delta}`}
              />
            }
          >
            {agent_name !== null && <Text variant="secondary">{`${agent_name}: ${note}`}</Text>}
          </Row>
        )}
      />
      {sheet === "adjust" && <AdjustmentSheet learnerId={learner.id} onClose={close} />}
      {sheet === "assign" && <AssignmentSheet learner={learner} onClose={close} />}
    </>
  )
}
