import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/badge"
import { FailureCallout } from "@/components/ui/callout"
import { Card } from "@/components/ui/card"
import { Row } from "@/components/ui/row"
import { Text } from "@/components/ui/text"
import { useApi } from "@/hooks/useApi"
import { useSignIn } from "@/hooks/useSignIn"

/** One-tap sign-ins, in the demo only. */
export function SampleSignIns(): ReactNode {
  const { t } = useTranslation()
  const enabled = useApi("school", {}).data?.demo === true
  const people = useApi("samplePeople", {}, { enabled }).data?.people
  const signIn = useSignIn("signInAsSample")
  if (!people) return null

  const rows = people.map(({ id, display_name, role }) => (
    <Row
      key={id}
      title={display_name}
      trailing={<Badge label={t(`common.${role}`)} />}
      onPress={() => signIn.mutate({ body: { id } })}
    />
  ))
  return (
    <Card title={t("auth.samples")} rows={rows}>
      <Text variant="secondary">{t("auth.samplesHint")}</Text>
      <FailureCallout error={signIn.error} />
    </Card>
  )
}
