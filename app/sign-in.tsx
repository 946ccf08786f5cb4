import type { ReactNode } from "react"
import { Image, View } from "react-native"
import { zodResolver } from "@hookform/resolvers/zod"
import { router } from "expo-router"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import * as z from "zod"

import { Button } from "@/components/ui/button"
import { FailureCallout } from "@/components/ui/callout"
import { FormField } from "@/components/ui/form-field"
import { Text } from "@/components/ui/text"
import { AuthPage } from "@/components/auth/auth-page"
import { SampleSignIns } from "@/components/auth/sample-sign-ins"
import { email, password } from "@/core/contract/fields"
import { useSignIn } from "@/hooks/useSignIn"
import { usePreferences } from "@/stores/preferences"

export default function SignInScreen(): ReactNode {
  const { t, i18n } = useTranslation()
  const language = i18n.language === "ja" ? "en" : "ja"
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email, password })),
  })
  const signIn = useSignIn("signIn")
  const submit = handleSubmit((body) => signIn.mutate({ body }))

  return (
    <AuthPage>
      <Button
        variant="ghost"
        size="small"
        icon="Languages"
        className="-mb-6 self-end"
        label={t(`account.${language}`)}
        onPress={() => usePreferences.setState({ language })}
      />
      <View className="items-center gap-2">
        <Image
          aria-hidden
          source={require("@/assets/icon.png")}
          style={{ width: 64, height: 64, borderRadius: 14 }}
        />
        <Text variant="display" role="heading" className="text-center">
          {t("common.appName")}
        </Text>
        <Text variant="secondary" className="text-center">
          {t("auth.pitch")}
        </Text>
      </View>
      <Button
        variant="lesson"
        size="large"
        label={t("auth.startFree")}
        onPress={() => router.push("/sign-up")}
      />
      <View className="mt-2 border-t border-line" />
      <FormField control={control} name="email" kind="email" label={t("auth.email")} />
      <FormField
        control={control}
        name="password"
        kind="password"
        label={t("auth.password")}
        onSubmitEditing={() => submit()}
      />
      <FailureCallout error={signIn.error} />
      <Button label={t("auth.signIn")} busy={signIn.isPending} onPress={submit} />
      <Button
        variant="ghost"
        size="small"
        label={t("auth.useCode")}
        onPress={() => router.push("/code")}
      />
      <SampleSignIns />
    </AuthPage>
  )
}
