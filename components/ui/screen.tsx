import { type ReactNode, useState } from "react"
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from "react-native"
import { useTranslation } from "react-i18next"
import { SafeAreaView } from "react-native-safe-area-context"

import { useOnline } from "@/hooks/useOnline"
import { refresh } from "@/lib/api/queries"
import { goBack } from "@/lib/device/go-back"
import { classNames } from "@/lib/theme/class-names"
import { IconButton } from "./icon-button"
import { Strip } from "./strip"
import { Text } from "./text"

interface ScreenProps {
  /** The header's text, or what stands in its place. Without one there is no header. */
  title?: ReactNode
  action?: ReactNode
  footer?: ReactNode
  /** "page" pads and scrolls. "fill" leaves both to the children, and "wide" the width too. */
  layout?: "page" | "fill" | "wide"
  children: ReactNode
}

function Page({ children }: Pick<ScreenProps, "children">): ReactNode {
  const [refreshing, setRefreshing] = useState(false)
  const pull = (): void => {
    setRefreshing(true)
    refresh().finally(() => setRefreshing(false))
  }
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-page grow gap-4 self-center p-4"
      refreshControl={
        Platform.OS === "web" ? undefined : (
          <RefreshControl refreshing={refreshing} onRefresh={pull} />
        )
      }
    >
      {children}
    </ScrollView>
  )
}

/** The frame of every screen: safe areas, the keyboard, the offline strip and the header. */
export function Screen({
  title,
  action,
  footer,
  layout = "page",
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation()
  const online = useOnline()
  const column = classNames("w-full self-center", layout !== "wide" && "max-w-page")
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={layout !== "page" || Platform.OS !== "ios"}
      style={{ flex: 1 }}
    >
      <SafeAreaView role="main" style={{ flex: 1 }}>
        {!online && <Strip text={t("reason.offline")} />}
        {title !== undefined && (
          <View className="border-b border-line">
            <View className={classNames(column, "flex-row items-center gap-1 py-2 pr-3 pl-1")}>
              <IconButton icon="ChevronLeft" label={t("common.back")} onPress={goBack} />
              <View className="flex-1">
                {typeof title === "string" ? (
                  <Text variant="header" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                ) : (
                  title
                )}
              </View>
              {action}
            </View>
          </View>
        )}
        {layout === "page" ? (
          <Page>{children}</Page>
        ) : (
          <View className={classNames(column, "flex-1")}>{children}</View>
        )}
        {Boolean(footer) && (
          <View className="border-t border-line">
            <View className={classNames(column, "flex-row items-center gap-2 px-4 py-3")}>
              {footer}
            </View>
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  )
}
