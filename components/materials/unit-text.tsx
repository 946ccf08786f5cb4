import { memo, type ReactNode } from "react"
import { Text as NativeText } from "react-native"
import Markdown, { type RenderRules } from "react-native-markdown-display"

import { TappableWords } from "@/components/dictionary/tappable-words"
import { useTheme } from "@/hooks/useTheme"
import { fontOf } from "@/lib/theme/fonts"

/** Units put their Vietnamese in backticks, and hold no pictures. */
const RULES: RenderRules = {
  image: () => null,
  code_inline: (node, _children, _parents, styles, inherited) => (
    <NativeText key={node.key} style={[inherited, styles.vietnamese]}>
      <TappableWords text={node.content} />
    </NativeText>
  ),
}

interface UnitTextProps {
  markdown: string
}

export const UnitText = memo(function UnitText({ markdown }: UnitTextProps): ReactNode {
  const { colours } = useTheme()
  const bold = { fontWeight: "normal", ...fontOf("ja", true) } as const
  const rule = { borderColor: colours.line }
  return (
    <Markdown
      rules={RULES}
      style={{
        body: { ...fontOf("ja"), color: colours.ink, fontSize: 16, lineHeight: 28 },
        heading2: { ...bold, fontSize: 20, lineHeight: 30, marginBottom: 4 },
        heading3: { ...bold, fontSize: 17, marginTop: 16, marginBottom: 4 },
        strong: bold,
        paragraph: { marginTop: 6, marginBottom: 6 },
        list_item: { marginVertical: 3 },
        blockquote: { ...rule, backgroundColor: colours.muted },
        hr: { backgroundColor: colours.line },
        table: { ...rule, borderRadius: 8, marginVertical: 8 },
        tr: rule,
        vietnamese: { ...bold, color: colours["purple-ink"] },
      }}
    >
      {markdown}
    </Markdown>
  )
})
