import { useState } from "react"
import { useMutation } from "@tanstack/react-query"

import { attachPhoto } from "@/lib/chat/photos"
import { showFailure } from "@/stores/toast"

export interface Attachment {
  photoUrl: string | undefined
  busy: boolean
  choose(): void
  remove(): void
}

/** The photo that waits to go with a message. */
export function useAttachment(): Attachment {
  const [photoUrl, setPhoto] = useState<string>()
  const attach = useMutation({
    mutationFn: attachPhoto,
    onSuccess: (chosen) => chosen && setPhoto(chosen),
    onError: showFailure,
  })
  return {
    photoUrl,
    busy: attach.isPending,
    choose: attach.mutate,
    remove: () => setPhoto(undefined),
  }
}
