import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet"
import { QueryClientProvider } from "@tanstack/react-query"
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router"
import { StatusBar } from "expo-status-bar"
import { vars } from "nativewind"
import { useTranslation } from "react-i18next"
import { GestureHandlerRootView } from "react-native-gesture-handler"

import { ToastHost } from "@/components/ui/toast-host"
import { useTheme } from "@/hooks/useTheme"
import { watchConnectivity } from "@/lib/api/connectivity"
import { queryClient } from "@/lib/api/queries"

interface ProvidersProps {
  children: ReactNode
}

export function Providers({ children }: ProvidersProps): ReactNode {
  const { t, i18n } = useTranslation()
  const { scheme, colours } = useTheme()
  const base = scheme === "dark" ? DarkTheme : DefaultTheme
  useEffect(watchConnectivity, [])
  useEffect(() => {
    if (typeof document === "undefined") return
    document.title = t("common.appName")
    document.documentElement.lang = i18n.language
    document.documentElement.style.colorScheme = scheme
  }, [t, i18n.language, scheme])

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colours.page } }}>
        <QueryClientProvider client={queryClient}>
          <View className="flex-1 overflow-hidden bg-page" style={vars(colours)}>
            <StatusBar style={scheme === "dark" ? "light" : "dark"} />
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            <ToastHost />
          </View>
        </QueryClientProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  )
}
