import { useLocalSearchParams } from "expo-router"

/** The `[id]` of the screen's address, in the shape that the API's routes take. */
export function useRouteId(): { params: { id: string } } {
  return { params: { id: useLocalSearchParams<{ id: string }>().id } }
}
