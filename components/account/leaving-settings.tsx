import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { productName } from "@/components/plans/product-name"
import { useApi } from "@/hooks/useApi"
import { useFormats } from "@/hooks/useFormats"
import { useProfile } from "@/hooks/useProfile"
import { api } from "@/lib/api/client"
import { messageOutbox } from "@/lib/chat/conversation"
import { studyOutbox } from "@/lib/study/offline-study"
import { endSession } from "@/stores/session"
import { Setting } from "./setting"

/** Works offline too: the token then only leaves the device. */
async function signOut(): Promise<void> {
  await api("signOut", {}).catch(() => {})
  endSession()
}

export function LeavingSettings(): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const learns = useProfile().role === "learner"
  const held = useApi("entitlement", {}, { enabled: learns }).data
  const plan = held?.renewals.at(-1) ?? held?.plan
  const unsent = [...useStore(studyOutbox.items), ...useStore(messageOutbox.items)].some(
    (item) => !item.refused,
  )

  return (
    <>
      {plan?.status === "active" && (
        <Setting
          icon="CalendarDays"
          title={t("account.cancelPlan")}
          value={productName(t, plan.plan_code)}
        >
          {(sheet) => (
            <ConfirmSheet
              {...sheet}
              message={`${t("account.cancelPlanHint", { day: formats.day(plan.period_end) })}\n\n${t("account.endInStore")}`}
              action={t("account.confirmCancelPlan")}
              done={t("account.planCancelled")}
              onConfirm={() => api("cancelPlan", {})}
            />
          )}
        </Setting>
      )}
      <Setting icon="LogOut" title={t("account.signOut")}>
        {(sheet) => (
          <ConfirmSheet
            {...sheet}
            message={t(unsent ? "account.signOutUnsent" : "account.signOutHint")}
            action={sheet.title}
            onConfirm={signOut}
          />
        )}
      </Setting>
      {learns && (
        <Setting danger icon="Trash" title={t("account.delete")}>
          {(sheet) => (
            <ConfirmSheet
              {...sheet}
              message={`${t("account.deleteHint")}\n\n${t("account.endInStore")}`}
              action={t("account.confirmDelete")}
              done={t("account.deleted")}
              onConfirm={() => api("deleteAccount", {}).then(endSession)}
            />
          )}
        </Setting>
      )}
    </>
  )
}
