import type { ReactNode } from "react"

import { reasonOf } from "@/lib/api/failure"
import { FailureNotice } from "./notice"
import { Skeleton, type SkeletonProps } from "./skeleton"

interface LoadedProps<Data> extends SkeletonProps {
  query: { data: Data | undefined; error: unknown; refetch(): unknown }
  children(data: Data): ReactNode
}

/** The loading, error and offline states of any read. Data in hand outranks a passing failure. */
export function Loaded<Data>({
  query: { data, error, refetch },
  shape,
  children,
}: LoadedProps<Data>): ReactNode {
  if (data !== undefined && reasonOf(error) !== "not_found") return children(data)
  return error ? <FailureNotice error={error} onRetry={refetch} /> : <Skeleton shape={shape} />
}
