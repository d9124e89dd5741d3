import type { Line } from '@/features/playback/Line'

export function getLineText({ content }: Line): string {
  return content.kind === 'recording' ? content.title : content.text
}
