import type { ReactElement, ReactNode } from "react"
import { FlashList } from "@shopify/flash-list"
import { useTranslation } from "react-i18next"

import type { Pages } from "@/hooks/usePages"
import { Button } from "./button"
import { Card } from "./card"
import { Loaded } from "./loaded"
import { Notice, type NoticeProps } from "./notice"
import { Text } from "./text"

interface ListProps<Item> {
  pages: Pages<Item>
  row(item: Item): ReactElement
}

function MoreButton({ pages }: Pick<ListProps<unknown>, "pages">): ReactNode {
  const { t } = useTranslation()
  return (
    pages.more && (
      <Button
        variant="ghost"
        label={t("common.more")}
        busy={pages.loadingMore}
        onPress={pages.more}
      />
    )
  )
}

interface PagedListProps<Item> extends ListProps<Item> {
  empty: NoticeProps
}

/** A list that fills its screen and reads on as it is scrolled. */
export function PagedList<Item extends { id: string }>({
  pages,
  row,
  empty,
}: PagedListProps<Item>): ReactNode {
  return (
    <Loaded query={pages} shape="rows">
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => row(item)}
          onEndReached={pages.more}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<Notice {...empty} />}
          ListFooterComponent={<MoreButton pages={pages} />}
        />
      )}
    </Loaded>
  )
}

interface PagedCardProps<Item> extends ListProps<Item> {
  title?: string
  empty: string
}

/** A list inside a page, which reads on at a button. Its rows carry their own keys. */
export function PagedCard<Item>({ title, pages, row, empty }: PagedCardProps<Item>): ReactNode {
  const rows = (
    <Loaded query={pages} shape="rows">
      {(items) => (
        <>
          {items.map(row)}
          {items.length === 0 && (
            <Text variant="secondary" className="p-4">
              {empty}
            </Text>
          )}
          <MoreButton pages={pages} />
        </>
      )}
    </Loaded>
  )
  return <Card title={title} rows={rows} />
}
