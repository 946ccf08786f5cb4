import { type ReactNode, useState } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import * as z from "zod"

import { Button } from "@/components/ui/button"
import { Callout, FailureCallout } from "@/components/ui/callout"
import { FormField } from "@/components/ui/form-field"
import { Text } from "@/components/ui/text"
import { AuthPage } from "@/components/auth/auth-page"
import { email, oneTimeCode } from "@/core/contract/fields"
import { useAction } from "@/hooks/useAction"
import { useSignIn } from "@/hooks/useSignIn"

export default function CodeScreen(): ReactNode {
  const { t } = useTranslation()
  const [sent, setSent] = useState(false)
  const form = useForm({ resolver: zodResolver(z.object({ email, code: oneTimeCode })) })
  const sendCode = useAction("sendCode", { onSuccess: () => setSent(true), onError() {} })
  const signIn = useSignIn("signIn", true)
  const submit = form.handleSubmit((body) => signIn.mutate({ body }))

  async function send(): Promise<void> {
    signIn.reset()
    if (await form.trigger("email")) sendCode.mutate({ body: { email: form.getValues("email") } })
  }

  return (
    <AuthPage title={t("auth.codeTitle")}>
      <Text variant="secondary">{t("auth.codeIntro")}</Text>
      <FormField
        control={form.control}
        name="email"
        kind="email"
        label={t("auth.email")}
        onSubmitEditing={send}
      />
      {sent && (
        <>
          <Callout tone="green" icon="CircleCheck" text={t("auth.codeSent")} />
          <FormField
            control={form.control}
            name="code"
            kind="code"
            label={t("auth.code")}
            autoFocus
            onSubmitEditing={() => submit()}
          />
        </>
      )}
      <FailureCallout error={signIn.error ?? sendCode.error} />
      {sent && <Button label={t("auth.signIn")} busy={signIn.isPending} onPress={submit} />}
      <Button
        variant={sent ? "ghost" : "primary"}
        label={t(sent ? "auth.sendAgain" : "auth.sendCode")}
        busy={sendCode.isPending}
        onPress={send}
      />
    </AuthPage>
  )
}
