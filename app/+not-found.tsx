import type { ReactNode } from "react"
import { Redirect } from "expo-router"

export default function NotFoundScreen(): ReactNode {
  return <Redirect href="/" />
}
