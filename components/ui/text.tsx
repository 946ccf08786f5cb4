import type { ReactNode } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import { useTranslation } from "react-i18next"

import { classNames } from "@/lib/theme/class-names"
import { fontOf } from "@/lib/theme/fonts"

/** Lines are half again the letters' size, which leaves room for stacked tone marks. */
const VARIANTS = {
  caption: { bold: false, look: "text-xs leading-[18px] text-muted-ink" },
  secondary: { bold: false, look: "text-sm leading-[21px] text-muted-ink" },
  label: { bold: true, look: "text-sm leading-[21px]" },
  body: { bold: false, look: "text-base leading-[25px]" },
  strong: { bold: true, look: "text-base leading-6" },
  header: { bold: true, look: "text-lg leading-7" },
  title: { bold: true, look: "text-xl leading-[30px]" },
  greeting: { bold: true, look: "text-2xl leading-9" },
  display: { bold: true, look: "text-3xl leading-[44px]" },
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS
}

const BEYOND_ENGLISH = /[\u00C0-\u1FFF\u2E80-\uFFFF]/

function isPlainEnglish(children: ReactNode): boolean {
  return [children]
    .flat()
    .every((child) => typeof child !== "object" && !BEYOND_ENGLISH.test(`${child}`))
}

export function Text({ variant = "body", className, style, ...props }: TextProps): ReactNode {
  const { language } = useTranslation().i18n
  const { bold, look } = VARIANTS[variant]
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={classNames("text-ink", look, className)}
      style={[fontOf(isPlainEnglish(props.children) ? language : "ja", bold), style]}
      {...props}
    />
  )
}
