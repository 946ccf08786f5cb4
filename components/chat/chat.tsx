import { type ReactNode, useRef } from "react"
import { ScrollView, View } from "react-native"
import { useTranslation } from "react-i18next"

import { Loaded } from "@/components/ui/loaded"
import { Strip } from "@/components/ui/strip"
import { Text } from "@/components/ui/text"
import type { LiveConversation } from "@/hooks/useConversation"
import { Composer } from "./composer"
import { Transcript } from "./transcript"

interface ChatProps {
  conversation: LiveConversation
  empty: string
  /** Why nothing more can be written, if so. */
  closed?: string
}

/** The one chat of the lesson room, Q&A, dedicated and support threads. */
export function Chat({ conversation, empty, closed }: ChatProps): ReactNode {
  const { t } = useTranslation()
  const list = useRef<ScrollView>(null)
  const latest = (conversation.unsent.at(-1) ?? conversation.data?.at(-1))?.id
  const scrolledTo = useRef<string>(undefined)
  const toEnd = (): void => list.current?.scrollToEnd({ animated: false })

  return (
    <View className="flex-1">
      {!conversation.connected && <Strip text={t("room.reconnecting")} />}
      <ScrollView
        ref={list}
        role="log"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 p-4"
        onLayout={toEnd}
        onContentSizeChange={() => {
          // Earlier messages also lengthen the list, and must not move it to the end.
          if (scrolledTo.current !== latest) toEnd()
          scrolledTo.current = latest
        }}
      >
        {latest ? (
          <Transcript conversation={conversation} />
        ) : (
          <Loaded query={conversation}>
            {() => (
              <Text variant="secondary" className="text-center">
                {empty}
              </Text>
            )}
          </Loaded>
        )}
      </ScrollView>
      {closed ? (
        <Text variant="secondary" className="bg-muted p-4 text-center">
          {closed}
        </Text>
      ) : (
        <Composer channel={conversation.channel} />
      )}
    </View>
  )
}
