import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { Controller, FormProvider, useForm } from 'react-hook-form'
import { useStore } from 'zustand'
import { FormScreen } from '@/components/FormScreen'
import { RowGroup } from '@/components/RowGroup'
import { useModal } from '@/components/useModal'
import type { LibraryItem, Phrase } from '@/features/library/LibraryItem'
import { findPhrase } from '@/features/phrases/findPhrase'
import {
  phraseInputSchema,
  type PhraseInput,
} from '@/features/phrases/phraseInput'
import type { StackScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'
import { CategoryField } from '@/screens/shared/editing/CategoryField'
import { DeleteItemButton } from '@/screens/shared/editing/DeleteItemButton'
import { DeleteItemDialog } from '@/screens/shared/editing/DeleteItemDialog'
import { FavouriteField } from '@/screens/shared/editing/FavouriteField'
import { SaveFooter } from '@/screens/shared/editing/SaveFooter'
import { TitleField } from '@/screens/shared/editing/TitleField'
import { useEditorCommit } from '@/screens/shared/editing/useEditorCommit'
import { useInitialParams } from '@/screens/shared/editing/useInitialParams'
import { PlaybackFailureNotice } from '@/screens/shared/PlaybackFailureNotice'
import { useDiscardGuard } from '@/screens/shared/useDiscardGuard'
import { VoiceOverrideRow } from '@/screens/voices/VoiceOverrideRow'
import { PhraseTextField } from './PhraseTextField'

function getDefaultValues(
  phrase: Phrase | undefined,
  initialText: string
): PhraseInput {
  return {
    text: phrase?.text ?? initialText,
    label: phrase?.label ?? '',
    category: phrase?.category ?? 'general',
    voiceId: phrase?.voiceId ?? null,
    favourite: phrase?.favourite ?? false,
  }
}

export function PhraseEditorScreen({
  route,
}: StackScreenProps<'PhraseEditor'>): ReactElement {
  const { phraseId, initialText = '' } = useInitialParams(route)
  const { library, phrases } = useRuntime()
  const phrase = useStore(library.store, ({ itemsById }) =>
    findPhrase(itemsById, phraseId)
  )

  const form = useForm({
    resolver: zodResolver(phraseInputSchema),
    defaultValues: getDefaultValues(phrase, initialText),
    mode: 'onChange',
  })
  const { discardDialog, closeScreen } = useDiscardGuard(form.formState.isDirty)
  const commit = useEditorCommit(closeScreen)
  const deleteDialog = useModal<LibraryItem>()
  const savePhrase = form.handleSubmit((input) =>
    commit.commitAndClose(() => phrases.savePhrase(input, phraseId))
  )

  return (
    <FormProvider {...form}>
      <FormScreen footer={<SaveFooter commit={commit} onSave={savePhrase} />}>
        <PhraseTextField
          savedLength={phrase?.text.length ?? 0}
          autoFocus={!phraseId && !initialText}
        />
        <PlaybackFailureNotice />
        <TitleField name="label" />
        <CategoryField />
        <RowGroup>
          <Controller
            control={form.control}
            name="voiceId"
            render={({ field: { value, onChange } }) => (
              <VoiceOverrideRow voiceId={value} onChange={onChange} />
            )}
          />
          <FavouriteField />
        </RowGroup>
        {phrase && (
          <DeleteItemButton item={phrase} onDelete={deleteDialog.open} />
        )}
      </FormScreen>
      {discardDialog}
      <DeleteItemDialog
        modal={deleteDialog}
        runDeletion={commit.commitAndClose}
      />
    </FormProvider>
  )
}
