import { createContext, use, useEffect, useId } from 'react'

/** Replaces the pending announcement of `topic`. Null withdraws it. */
export type SetAnnouncement = (topic: string, message: string | null) => void

export const AnnouncementContext = createContext<SetAnnouncement | null>(null)

/** Announces each new `message`. Unmounting withdraws one that is still pending. */
export function useAnnouncement(message: string | null): void {
  const setAnnouncement = use(AnnouncementContext)
  const topic = useId()

  useEffect(() => {
    setAnnouncement?.(topic, message)
    return () => setAnnouncement?.(topic, null)
  }, [message, setAnnouncement, topic])
}
