import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { FormScreen } from '@/components/FormScreen'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { useModal } from '@/components/useModal'
import type { LibraryItem } from '@/features/library/LibraryItem'
import {
  recordingInputSchema,
  type RecordingInput,
} from '@/features/recordings/recordingInput'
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
import { useDiscardGuard } from '@/screens/shared/useDiscardGuard'
import { RecordingSummary } from './RecordingSummary'

export function RecordingEditorScreen({
  route,
}: StackScreenProps<'RecordingEditor'>): ReactElement {
  const { recordingId } = useInitialParams(route)
  const { t } = useTranslation()
  const { library, recordings } = useRuntime()
  const item = useStore(library.store, ({ itemsById }) =>
    itemsById.get(recordingId)
  )
  const recording = item?.type === 'recording' ? item : undefined

  const form = useForm<RecordingInput>({
    resolver: zodResolver(recordingInputSchema),
    defaultValues: {
      title: recording?.title,
      category: recording?.category,
      favourite: recording?.favourite,
    },
    mode: 'onChange',
  })
  const { discardDialog, closeScreen } = useDiscardGuard(
    form.formState.isDirty && recording !== undefined
  )
  const commit = useEditorCommit(closeScreen)
  const deleteDialog = useModal<LibraryItem>()
  const saveChanges = form.handleSubmit((input) =>
    commit.commitAndClose(() => recordings.updateRecording(recordingId, input))
  )

  if (!recording && !commit.isCommitting) {
    return (
      <Screen variant="stack">
        <EmptyState
          icon="trash-2"
          title={t('library.editor.deletedTitle')}
          message={t('library.editor.deletedMessage')}
        >
          <Button
            size="compact"
            label={t('common.done')}
            onPress={closeScreen}
          />
        </EmptyState>
      </Screen>
    )
  }
  return (
    <FormProvider {...form}>
      <FormScreen footer={<SaveFooter commit={commit} onSave={saveChanges} />}>
        {recording && <RecordingSummary recording={recording} />}
        <TitleField name="title" />
        <CategoryField />
        <RowGroup>
          <FavouriteField />
        </RowGroup>
        {recording && (
          <DeleteItemButton item={recording} onDelete={deleteDialog.open} />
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
