import { useState } from "react"
import { useMutation } from "@tanstack/react-query"

import { type AttachedPhoto, attachPhoto } from "@/lib/chat/photos"
import { showFailure } from "@/stores/toast"

export interface Attachment {
  photo: AttachedPhoto | null
  busy: boolean
  choose(): void
  remove(): void
}

/** The photo that waits to go with a message. */
export function useAttachment(): Attachment {
  const [photo, setPhoto] = useState<AttachedPhoto | null>(null)
  const attach = useMutation({
    mutationFn: attachPhoto,
    onSuccess: (chosen) => chosen && setPhoto(chosen),
    onError: showFailure,
  })
  return { photo, busy: attach.isPending, choose: attach.mutate, remove: () => setPhoto(null) }
}
