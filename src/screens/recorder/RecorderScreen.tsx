import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { FormScreen } from '@/components/FormScreen'
import { RepeatedTapBlocker } from '@/components/RepeatedTapBlocker'
import { useModal } from '@/components/useModal'
import {
  recordingInputSchema,
  type RecordingInput,
} from '@/features/recordings/recordingInput'
import type { StackScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'
import { SaveFooter } from '@/screens/shared/editing/SaveFooter'
import { TitleField } from '@/screens/shared/editing/TitleField'
import { useEditorCommit } from '@/screens/shared/editing/useEditorCommit'
import { useInitialParams } from '@/screens/shared/editing/useInitialParams'
import { PlaybackFailureNotice } from '@/screens/shared/PlaybackFailureNotice'
import { useCallPhase } from '@/screens/shared/useCallPhase'
import { useDiscardGuard } from '@/screens/shared/useDiscardGuard'
import { RecorderNotice } from './RecorderNotice'
import { RecorderPanel } from './RecorderPanel'
import { RecorderUnavailable } from './RecorderUnavailable'
import { useRecorder } from './useRecorder'

export function RecorderScreen({
  navigation,
  route,
}: StackScreenProps<'Recorder'>): ReactElement {
  const openedDraftId = useInitialParams(route)?.draftId
  const { t } = useTranslation()
  const { library, playback, recordings } = useRuntime()
  const recorder = useRecorder(openedDraftId)
  const { phase, draft, isMicrophoneDenied } = useStore(recorder.store)
  const isInCall = useCallPhase() !== 'idle'
  const isIdle = phase === 'idle'

  const form = useForm<RecordingInput>({
    resolver: zodResolver(recordingInputSchema),
    defaultValues: {
      title: t('recorder.defaultTitle', {
        number: library.store.getState().recordings.length + 1,
      }),
      category: 'general',
      favourite: false,
    },
    mode: 'onChange',
  })

  const discardPrompt = {
    title: t('recorder.discardDialog.title'),
    message: t('recorder.discardDialog.message'),
    cancelLabel: t('recorder.discardDialog.cancel'),
  }
  // Closing leaves a draft that was opened from the Library where it was.
  const hasNewAudio = !isIdle || (draft !== null && draft.id !== openedDraftId)
  const guard = useDiscardGuard(
    form.formState.isDirty || hasNewAudio,
    hasNewAudio ? { ...discardPrompt, onDiscard: discardOnClose } : undefined
  )
  const commit = useEditorCommit(guard.closeScreen)
  const replaceDialog = useModal()
  const discardDialog = useModal()

  const saveRecording = form.handleSubmit(async (input) => {
    if (!draft) return
    playback.stopPreview()
    await commit.commitAndClose(() =>
      recordings.drafts.saveDraft(draft.id, input)
    )
  })

  function discardOnClose(): void {
    // A clip that cannot be deleted is offered again in the Library.
    recorder.discardRecording().catch(() => undefined)
  }

  function discardRecording(): void {
    playback.stopPreview()
    const runDiscard = openedDraftId ? commit.commitAndClose : commit.runWrite
    void runDiscard(recorder.discardRecording)
  }

  return (
    <FormProvider {...form}>
      {isIdle && !draft && (isInCall || isMicrophoneDenied) ? (
        <RecorderUnavailable
          reason={isInCall ? 'inCall' : 'denied'}
          onOpenTalk={() => navigation.popTo('Tabs', { screen: 'Talk' })}
        />
      ) : (
        <FormScreen
          footer={
            <SaveFooter
              // In French, the usual word for Save also means Record.
              label={t('recorder.save')}
              commit={commit}
              disabled={!isIdle || !draft?.durationSec}
              onSave={saveRecording}
              failureAction={{
                label: t('recorder.keepForLater'),
                onPress: guard.closeScreen,
              }}
            />
          }
        >
          <RecorderNotice recorder={recorder} />
          <PlaybackFailureNotice />
          <RecorderPanel
            recorder={recorder}
            disabled={commit.isCommitting}
            onRecordAgain={() => replaceDialog.open()}
            onDiscard={() => discardDialog.open()}
          />
          <TitleField name="title" selectTextOnFocus />
          {/* A repeated tap on Replace would stop the new recording. */}
          <RepeatedTapBlocker key={String(replaceDialog.isOpen)} />
        </FormScreen>
      )}
      {guard.discardDialog}
      <ConfirmDialog
        {...discardPrompt}
        modal={discardDialog}
        confirmLabel={t('recorder.discardDialog.confirm')}
        isDestructive
        onConfirm={discardRecording}
      />
      <ConfirmDialog
        modal={replaceDialog}
        title={t('recorder.replaceDialog.title')}
        message={t('recorder.replaceDialog.message')}
        confirmLabel={t('recorder.replaceDialog.confirm')}
        isDestructive
        onConfirm={() => void recorder.startRecording()}
      />
    </FormProvider>
  )
}
