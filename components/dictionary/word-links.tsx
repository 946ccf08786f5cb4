import type { ReactNode } from "react"
import { Pressable, View } from "react-native"

import { Text } from "@/components/ui/text"
import { placed } from "@/lib/dictionary/tapped-word"
import { classNames } from "@/lib/theme/class-names"

interface WordLinksProps {
  label: string
  /** A word with no id is one that the dictionary does not know. */
  words: { id: string | null; vi: string; ja: string | null }[]
  onOpen(id: string): void
}

/** Words over their meanings, each opening its entry. Nothing is shown for none. */
export function WordLinks({ label, words, onOpen }: WordLinksProps): ReactNode {
  if (words.length === 0) return null
  return (
    <View className="gap-1.5">
      <Text variant="secondary">{label}</Text>
      <View className="flex-row flex-wrap gap-2">
        {placed(words.map((word) => ({ ...word, text: word.vi }))).map(({ at, id, vi, ja }) => (
          <Pressable
            key={at}
            role="button"
            disabled={!id}
            onPress={() => id && onOpen(id)}
            className={classNames(
              "min-h-11 min-w-11 max-w-full items-center justify-center rounded-lg px-2.5 py-1 active:opacity-70",
              id ? "bg-purple-tint" : "bg-muted",
            )}
          >
            <Text variant="strong" className={classNames("max-w-full", id && "text-purple-ink")}>
              {vi}
            </Text>
            {ja !== null && (
              <Text variant="caption" numberOfLines={1} className="max-w-36">
                {ja}
              </Text>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  )
}
