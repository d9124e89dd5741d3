import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import type { EditorCommit } from './useEditorCommit'
import {
  WriteFailureNotice,
  type WriteFailureNoticeProps,
} from './WriteFailureNotice'

interface SaveFooterProps {
  commit: EditorCommit
  onSave: () => Promise<void>
  label?: string
  disabled?: boolean
  failureAction?: WriteFailureNoticeProps['action']
}

export function SaveFooter({
  commit,
  onSave,
  label,
  disabled,
  failureAction,
}: SaveFooterProps): ReactElement {
  const { t } = useTranslation()

  return (
    <>
      <WriteFailureNotice write={commit} action={failureAction} />
      <Button
        label={label ?? t('common.save')}
        disabled={disabled}
        isLoading={commit.isCommitting}
        onPress={() => void onSave()}
      />
    </>
  )
}
