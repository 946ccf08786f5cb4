import { type ReactNode, useEffect, useEffectEvent, useRef } from "react"
import { Keyboard, Platform, useWindowDimensions, View } from "react-native"
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useTheme } from "@/hooks/useTheme"
import { onDismissKey } from "@/lib/device/dismiss-key"
import { IconButton } from "./icon-button"
import { InsideSheet } from "./input"
import { Text } from "./text"

const WIDEST = 560
/** The library would announce its frame and backdrop, in English, as controls. */
const UNSPOKEN = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: null,
}

interface SheetProps {
  title: string
  onClose(): void
  /** A fixed share of the screen's height, for content that keeps changing size. */
  share?: number
  /** Names what the sheet shows. When it changes, the sheet scrolls to its top. */
  page?: string
  children: ReactNode
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} {...UNSPOKEN} appearsOnIndex={0} disappearsOnIndex={-1} />
}

/** In a browser, brings the keyboard's focus into the sheet, unless a field there has taken it. */
function takeFocus(dialog: unknown): void {
  if (Platform.OS !== "web" || !(dialog instanceof HTMLElement)) return
  if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true })
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, share, page, children }: SheetProps): ReactNode {
  const { t } = useTranslation()
  const { colours } = useTheme()
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const modal = useRef<BottomSheetModal>(null)
  const close = useEffectEvent(onClose)
  useEffect(() => {
    Keyboard.dismiss()
    modal.current?.present()
    return onDismissKey(close)
  }, [])

  return (
    <BottomSheetModal
      ref={modal}
      // It also reports the closing that follows an unmount, when another sheet may be open.
      onDismiss={() => modal.current && onClose()}
      {...UNSPOKEN}
      stackBehavior="push"
      enableDynamicSizing={!share}
      snapPoints={share ? [`${share * 100}%`] : undefined}
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={{
        marginHorizontal: Math.max(0, (width - WIDEST) / 2),
        overflow: "hidden",
        borderTopLeftRadius: 16,
        borderTopRightRadius: 16,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colours.line,
        backgroundColor: colours.page,
      }}
    >
      <BottomSheetScrollView key={page} keyboardShouldPersistTaps="handled">
        <View
          ref={takeFocus}
          tabIndex={-1}
          className="web:outline-none"
          role="dialog"
          aria-modal
          aria-label={title}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center border-b border-line py-2 pr-2 pl-4">
            <Text variant="title" role="heading" aria-level={2} className="flex-1">
              {title}
            </Text>
            <IconButton icon="X" label={t("common.close")} onPress={onClose} />
          </View>
          <View className="gap-4 p-4">
            <InsideSheet value>{children}</InsideSheet>
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}
