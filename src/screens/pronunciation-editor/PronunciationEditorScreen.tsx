import { zodResolver } from '@hookform/resolvers/zod'
import { useState, type ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { FormScreen } from '@/components/FormScreen'
import { Notice } from '@/components/Notice'
import { useModal } from '@/components/useModal'
import { sanitizedTextSchema } from '@/features/library/textSchemas'
import type { Settings } from '@/features/settings/createSettings'
import { normalizeWord } from '@/features/settings/normalizeWord'
import {
  pronunciationSchema,
  type Pronunciation,
} from '@/features/settings/settingsSchema'
import type { StackScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PlaybackFailureNotice } from '@/screens/shared/PlaybackFailureNotice'
import { useDiscardGuard } from '@/screens/shared/useDiscardGuard'
import { PronunciationFields } from './PronunciationFields'

const EMPTY_ENTRY: Pronunciation = { word: '', spokenText: '' }

const pronunciationFormSchema = z.object({
  word: sanitizedTextSchema.pipe(pronunciationSchema.shape.word),
  spokenText: sanitizedTextSchema.pipe(pronunciationSchema.shape.spokenText),
})

interface Conflict {
  input: Pronunciation
  existingEntry: Pronunciation
}

function findEntry(
  settings: Settings,
  word: string
): Pronunciation | undefined {
  const normalizedWord = normalizeWord(word)
  return settings.store
    .getState()
    .pronunciations.find(
      (entry) => normalizeWord(entry.word) === normalizedWord
    )
}

export function PronunciationEditorScreen({
  route,
}: StackScreenProps<'PronunciationEditor'>): ReactElement {
  const { t } = useTranslation()
  const { settings } = useRuntime()
  // Read once: a second tap, on another row, changes the open screen's params.
  const [initialEntry] = useState(
    () => findEntry(settings, route.params.word ?? '') ?? EMPTY_ENTRY
  )
  const isNewEntry = initialEntry === EMPTY_ENTRY
  const form = useForm({
    resolver: zodResolver(pronunciationFormSchema),
    defaultValues: initialEntry,
    mode: 'onChange',
  })
  const { discardDialog, closeScreen } = useDiscardGuard(form.formState.isDirty)
  const replaceDialog = useModal<Conflict>()
  const conflict = replaceDialog.value

  function isWordChanged({ word }: Pronunciation): boolean {
    return normalizeWord(word) !== normalizeWord(initialEntry.word)
  }

  function saveAndClose(input: Pronunciation): void {
    settings.savePronunciation(input)
    if (!isNewEntry && isWordChanged(input)) {
      settings.deletePronunciation(initialEntry.word)
    }
    closeScreen()
  }

  const submitForm = form.handleSubmit((input) => {
    const existingEntry =
      isWordChanged(input) && findEntry(settings, input.word)
    if (existingEntry && existingEntry.spokenText !== input.spokenText) {
      replaceDialog.open({ input, existingEntry })
    } else {
      saveAndClose(input)
    }
  })

  return (
    <FormProvider {...form}>
      <FormScreen
        footer={
          <Button label={t('common.save')} onPress={() => void submitForm()} />
        }
      >
        <PronunciationFields autoFocus={isNewEntry} />
        <PlaybackFailureNotice />
        <Notice
          tone="info"
          icon="lightbulb"
          message={t('typing.editor.hint')}
        />
      </FormScreen>
      {discardDialog}
      {conflict && (
        <ConfirmDialog
          modal={replaceDialog}
          title={t('typing.editor.replaceTitle', conflict.existingEntry)}
          message={t('typing.editor.replaceMessage', conflict.existingEntry)}
          confirmLabel={t('typing.editor.replaceConfirm')}
          onConfirm={() => saveAndClose(conflict.input)}
        />
      )}
    </FormProvider>
  )
}
