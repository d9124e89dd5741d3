import type { i18n as I18n } from 'i18next'

export type QuickReply = 'yes' | 'no' | 'hold'

export function getBuiltInReplies(i18n: I18n): Record<QuickReply, string> {
  return {
    yes: i18n.t('talk.quickReplies.yes'),
    no: i18n.t('talk.quickReplies.no'),
    hold: i18n.t('talk.holdMessage'),
  }
}
