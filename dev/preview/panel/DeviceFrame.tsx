import { useEffect, useRef, type ReactNode } from 'react'
import { DEVICE_READY_EVENT, type PreviewDevice } from '../device/PreviewDevice'
import { createPageUrl } from '../urlOptions'

interface DeviceFrameProps {
  deviceId: string
  onReady: (device: PreviewDevice) => void
}

/** An iframe gives the app a window of phone size, which also bounds its modals. */
export function DeviceFrame({
  deviceId,
  onReady,
}: DeviceFrameProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null)
  const title = `Device ${deviceId}`

  useEffect(() => {
    const frame = frameRef.current
    const handleReady = (event: Event): void =>
      onReady((event as CustomEvent<PreviewDevice>).detail)
    frame?.addEventListener(DEVICE_READY_EVENT, handleReady)
    return () => frame?.removeEventListener(DEVICE_READY_EVENT, handleReady)
  }, [onReady])

  return (
    <figure>
      <iframe
        ref={frameRef}
        title={title}
        src={createPageUrl({ app: '', device: deviceId })}
      />
      <figcaption>{title}</figcaption>
    </figure>
  )
}
