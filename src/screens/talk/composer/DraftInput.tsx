import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
  StyleSheet,
  type TextInput,
  type TextInputChangeEvent,
  type TextInputKeyPressEvent,
} from 'react-native'
import { useStore } from 'zustand'
import { spacing, typography } from '@/components/theme/tokens'
import { ThemedTextInput } from '@/components/ThemedTextInput'
import { useFontScale, useIsLargeFontScale } from '@/components/useFontScale'
import { useRuntime } from '@/runtime/RuntimeContext'
import { COMPOSER_BUTTON_SIZE } from '../getTalkLayout'

const ESCAPE_CHARACTER = '\u001B'

interface DraftInputProps {
  maxLineCount: number
}

export function DraftInput({ maxLineCount }: DraftInputProps): ReactElement {
  const { t } = useTranslation()
  const { composer, playback } = useRuntime()
  const text = useStore(composer.store, (state) => state.text)
  const selection = useStore(
    composer.store,
    (state) => state.requestedSelection
  )
  const isLargeFontScale = useIsLargeFontScale()
  const lineHeight = typography.speech.lineHeight * useFontScale()
  const paddingVertical = Math.max(0, COMPOSER_BUTTON_SIZE - lineHeight) / 2
  const inputRef = useRef<TextInput>(null)
  const changeMetadataRef = useRef({ eventCount: 0, timestampMs: 0 })

  // Talk stays mounted, so a hidden input would keep receiving keystrokes.
  useFocusEffect(
    useCallback(
      () => () => {
        inputRef.current?.blur()
        composer.setFocused(false)
      },
      [composer]
    )
  )

  /** `onChange` precedes `onChangeText` for the same native event. */
  function recordChangeMetadata({
    nativeEvent,
    timeStamp,
  }: TextInputChangeEvent): void {
    changeMetadataRef.current = {
      eventCount: nativeEvent.eventCount,
      timestampMs: timeStamp,
    }
  }

  function handleChangeText(editedText: string): void {
    composer.applyEdit({
      ...changeMetadataRef.current,
      // iOS reports the Escape key, then inserts it as a control character.
      text: editedText.replaceAll(ESCAPE_CHARACTER, ''),
    })
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent
    if (key === 'Escape') playback.stopPlayback()
    // Some keyboards report Enter as a key press instead of submitting.
    if (key === 'Enter') {
      event.preventDefault()
      composer.sendDraftOnEnter(event.timeStamp)
    }
  }

  return (
    <ThemedTextInput
      ref={inputRef}
      aria-label={t('talk.placeholder')}
      placeholder={t(
        isLargeFontScale ? 'talk.shortPlaceholder' : 'talk.placeholder'
      )}
      variant="speech"
      value={text}
      selection={selection}
      multiline
      autoCorrect
      autoCapitalize="sentences"
      autoComplete="off"
      enterKeyHint="send"
      submitBehavior="submit"
      // In landscape, Android's full-screen editor would cover Stop.
      disableFullscreenUI
      onChange={recordChangeMetadata}
      onChangeText={handleChangeText}
      onSelectionChange={({ nativeEvent }) =>
        composer.setCursorIndex(nativeEvent.selection.end)
      }
      onKeyPress={handleKeyPress}
      onSubmitEditing={(event) => composer.sendDraftOnEnter(event.timeStamp)}
      onFocus={() => composer.setFocused(true)}
      onBlur={() => composer.setFocused(false)}
      style={[
        styles.input,
        {
          maxHeight: maxLineCount * lineHeight + 2 * paddingVertical,
          paddingVertical,
        },
      ]}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    paddingLeft: spacing.sm + 1,
    paddingRight: 0,
  },
})
