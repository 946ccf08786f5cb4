import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { TappableWords } from "@/components/dictionary/tappable-words"
import { classNames } from "@/lib/theme/class-names"
import { MessagePhoto } from "./message-photo"

interface BubbleProps {
  message: { text: string; photo_url?: string | null }
  own: boolean
  caption: string
  children?: ReactNode
}

export function Bubble({ message, own, caption, children }: BubbleProps): ReactNode {
  return (
    <View
      className={classNames(
        "max-w-[85%] gap-1",
        own ? "items-end self-end" : "items-start self-start",
      )}
    >
      {message.photo_url ? <MessagePhoto url={message.photo_url} /> : null}
      {message.text !== "" && (
        <View
          className={classNames(
            "max-w-full rounded-2xl px-3.5 py-2",
            own ? "bg-primary" : "bg-muted",
          )}
        >
          <Text selectable className={classNames(own && "text-on-primary")}>
            <TappableWords text={message.text} />
          </Text>
        </View>
      )}
      <Text variant="caption">{caption}</Text>
      {children}
    </View>
  )
}
