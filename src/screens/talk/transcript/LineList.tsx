import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, type ReactElement } from 'react'
import type { Line } from '@/features/playback/Line'
import { LineRow } from './LineRow'

const BOTTOM_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.5,
  animateAutoScrollToBottom: false,
}

interface LineListProps {
  lines: readonly Line[]
  isCompact: boolean
  onOpenMenu: (line: Line) => void
}

function getLineKey(line: Line): string {
  return line.id
}

export function LineList({
  lines,
  isCompact,
  onOpenMenu,
}: LineListProps): ReactElement {
  const listRef = useRef<FlashListRef<Line>>(null)
  const lastLine = lines.at(-1)
  const scrollToEnd = useCallback(
    () => listRef.current?.scrollToEnd({ animated: false }),
    []
  )
  const renderLine = useCallback(
    ({ item }: { item: Line }) => (
      <LineRow line={item} isCompact={isCompact} onOpenMenu={onOpenMenu} />
    ),
    [isCompact, onOpenMenu]
  )

  // Every line is the user's own, so a new one is shown even after scrolling up.
  useEffect(() => {
    scrollToEnd()
  }, [lastLine?.id, scrollToEnd])

  return (
    <FlashList
      ref={listRef}
      data={lines}
      keyExtractor={getLineKey}
      renderItem={renderLine}
      maintainVisibleContentPosition={BOTTOM_ANCHOR}
      keyboardShouldPersistTaps="always"
      onLayout={scrollToEnd}
    />
  )
}
