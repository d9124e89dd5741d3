import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { REPEAT_INTERVAL_MS } from '@/utils/createTapGuard'

/**
 * Covers its parent for `REPEAT_INTERVAL_MS` after mounting, so that a tremor's
 * second tap cannot press a control that has appeared under the finger.
 */
export function RepeatedTapBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), REPEAT_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!isBlocking) return null
  return <View collapsable={false} style={StyleSheet.absoluteFill} />
}
