import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ChoiceSheet } from "@/components/ui/choice-sheet"
import { Sheet } from "@/components/ui/sheet"
import { TextForm } from "@/components/ui/text-form"
import { displayName, LEVELS } from "@/core/contract/accounts"
import { useAction } from "@/hooks/useAction"
import { useProfile } from "@/hooks/useProfile"
import { api } from "@/lib/api/client"
import { PasswordSheet } from "./password-sheet"
import { Setting } from "./setting"

export function ProfileSettings(): ReactNode {
  const { t } = useTranslation()
  const profile = useProfile()
  const edit = useAction("editAccount")
  const levels = LEVELS.map((value) => ({ value, label: t(`common.${value}`) }))
  return (
    <>
      <Setting icon="User" title={t("account.name")} value={profile.display_name}>
        {(sheet) => (
          <Sheet {...sheet}>
            <TextForm
              label={sheet.title}
              rule={displayName}
              saved={profile.display_name}
              onSave={(display_name) =>
                api("editAccount", { body: { display_name } }).then(sheet.onClose)
              }
            />
          </Sheet>
        )}
      </Setting>
      {profile.role === "learner" && (
        <Setting
          icon="GraduationCap"
          title={t("account.level")}
          value={t(`common.${profile.level}`)}
        >
          {(sheet) => (
            <ChoiceSheet
              {...sheet}
              choices={levels}
              value={profile.level}
              onChange={(level) => edit.mutate({ body: { level } })}
            />
          )}
        </Setting>
      )}
      <Setting icon="KeyRound" title={t("auth.password")}>
        {({ onClose }) => <PasswordSheet onClose={onClose} />}
      </Setting>
    </>
  )
}
