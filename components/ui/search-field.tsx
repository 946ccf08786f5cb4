import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import type { TypedText } from "@/hooks/useTypedText"
import { Icon } from "./icon"
import { IconButton } from "./icon-button"
import { Input } from "./input"

interface SearchFieldProps {
  label: string
  typed: TypedText
  autoFocus?: boolean
  onSubmit?(): void
}

export function SearchField({ label, typed, autoFocus, onSubmit }: SearchFieldProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-2 rounded-lg bg-muted pl-3">
      <Icon name="Search" colour="muted-ink" />
      <Input
        revision={typed.revision}
        look="bare"
        label={label}
        placeholder={label}
        defaultValue={typed.text}
        onChangeText={typed.type}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        spellCheck={false}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {typed.text !== "" && (
        <IconButton
          icon="X"
          colour="muted-ink"
          label={t("common.clear")}
          onPress={() => typed.replace("")}
        />
      )}
    </View>
  )
}
