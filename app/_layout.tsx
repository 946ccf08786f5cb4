import "@/lib/theme/global.css"

import { type ReactNode, useEffect, useState } from "react"
import { type ErrorBoundaryProps, SplashScreen, Stack } from "expo-router"

import { FailureNotice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { Providers } from "@/components/shell/providers"
import { SignedIn } from "@/components/shell/signed-in"
import { ROLES, type Role } from "@/core/contract/route"
import { loadFonts } from "@/lib/theme/fonts"
import { useSession } from "@/stores/session"

/** Who may open which screens. Anyone else is led to the first that they may. */
const SCREENS: [readonly (Role | "visitor")[], string[]][] = [
  [["visitor"], ["sign-in", "sign-up", "code"]],
  [
    ROLES,
    ["index", "account", "threads/index", "threads/[id]", "materials/index", "materials/[id]"],
  ],
  [ROLES, ["dictionary/index", "dictionary/browse", "dictionary/words", "dictionary/[id]"]],
  [
    ["learner", "teacher"],
    ["lessons/index", "lessons/[id]", "room/[id]"],
  ],
  [["learner"], ["teachers/index", "teachers/[id]", "plans", "ask", "support", "curriculum"]],
  [["learner"], ["decks/index", "decks/[id]", "study/[id]"]],
  [["teacher"], ["schedule"]],
  [
    ["teacher", "support"],
    ["learners/index", "learners/[id]"],
  ],
]
const NO_BACK_SWIPE = ["room/[id]", "study/[id]"]

SplashScreen.preventAutoHideAsync()

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Providers>
      <Screen>
        <FailureNotice error={error} onRetry={retry} />
      </Screen>
    </Providers>
  )
}

export default function RootLayout(): ReactNode {
  const profile = useSession((state) => state.session?.profile)
  const [ready, setReady] = useState(false)
  useEffect(() => {
    loadFonts().finally(() => {
      setReady(true)
      SplashScreen.hideAsync()
    })
  }, [])

  if (!ready) return null
  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false }}>
        {SCREENS.map(([roles, names]) => (
          <Stack.Protected key={names[0]} guard={roles.includes(profile?.role ?? "visitor")}>
            {names.map((name) => (
              <Stack.Screen
                key={name}
                name={name}
                options={{ gestureEnabled: !NO_BACK_SWIPE.includes(name) }}
              />
            ))}
          </Stack.Protected>
        ))}
      </Stack>
      {profile && <SignedIn key={profile.id} />}
    </Providers>
  )
}
