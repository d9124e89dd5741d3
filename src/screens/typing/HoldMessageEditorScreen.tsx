import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { FormProvider, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { FormScreen } from '@/components/FormScreen'
import { ThemedText } from '@/components/ThemedText'
import { useModal } from '@/components/useModal'
import {
  sanitizedTextSchema,
  sanitizeText,
} from '@/features/library/textSchemas'
import { MAX_HOLD_MESSAGE_LENGTH } from '@/features/settings/settingsSchema'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PreviewAccessory } from '@/screens/shared/editing/PreviewAccessory'
import { ValidatedTextField } from '@/screens/shared/editing/ValidatedTextField'
import { PlaybackFailureNotice } from '@/screens/shared/PlaybackFailureNotice'
import { useDiscardGuard } from '@/screens/shared/useDiscardGuard'
import { useSetting } from '@/screens/shared/useSetting'

const holdMessageFormSchema = z.object({
  text: sanitizedTextSchema.min(1).max(MAX_HOLD_MESSAGE_LENGTH),
})

export function HoldMessageEditorScreen(): ReactElement {
  const { t } = useTranslation()
  const { settings } = useRuntime()
  const builtInText = t('talk.holdMessage')
  const savedText = useSetting('holdMessage')
  const form = useForm({
    resolver: zodResolver(holdMessageFormSchema),
    defaultValues: { text: savedText ?? builtInText },
    mode: 'onChange',
  })
  const text = sanitizeText(useWatch({ control: form.control, name: 'text' }))
  const { discardDialog, closeScreen } = useDiscardGuard(form.formState.isDirty)
  const resetDialog = useModal()

  function saveAndClose(newText: string): void {
    // Null keeps the built-in wording in the language of each device.
    settings.updateSettings({
      holdMessage: newText === builtInText ? null : newText,
    })
    closeScreen()
  }

  const submitForm = form.handleSubmit((input) => saveAndClose(input.text))

  return (
    <FormProvider {...form}>
      <FormScreen
        footer={
          <Button label={t('common.save')} onPress={() => void submitForm()} />
        }
      >
        <ThemedText color="textMuted">
          {t('typing.holdMessage.hint')}
        </ThemedText>
        <ValidatedTextField
          name="text"
          label={t('typing.holdMessage.field')}
          limit={MAX_HOLD_MESSAGE_LENGTH}
          requiredMessage={t('common.textRequired')}
          variant="speech"
          multiline
          accessory={
            <PreviewAccessory
              content={{ kind: 'typed', text }}
              limit={MAX_HOLD_MESSAGE_LENGTH}
            />
          }
        />
        <PlaybackFailureNotice />
        {text !== builtInText && (
          <Button
            size="compact"
            variant="text"
            icon="rotate-ccw"
            label={t('typing.holdMessage.reset')}
            onPress={() => resetDialog.open()}
          />
        )}
      </FormScreen>
      {discardDialog}
      <ConfirmDialog
        modal={resetDialog}
        title={t('typing.holdMessage.resetTitle')}
        message={t('typing.holdMessage.resetMessage', { text: builtInText })}
        confirmLabel={t('typing.holdMessage.resetConfirm')}
        onConfirm={() => saveAndClose(builtInText)}
      />
    </FormProvider>
  )
}
