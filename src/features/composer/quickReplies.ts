import type { i18n as I18n } from 'i18next'

export type QuickReply = 'yes' | 'no' | 'hold'

export function getQuickReplyText(
  reply: QuickReply,
  customHoldMessage: string | null,
  i18n: I18n
): string {
  return reply === 'hold'
    ? (customHoldMessage ?? i18n.t('talk.holdMessage'))
    : i18n.t(`talk.quickReplies.${reply}`)
}
