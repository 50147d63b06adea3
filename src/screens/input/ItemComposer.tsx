import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { CheckPackNote } from '../../components/CheckPackNote';
import { ScreenFooter } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useDraft, useDrafts } from '../../contexts/DraftContext';
import { useSpeechInput } from '../../hooks/input/useSpeechInput';
import { useSubmitDraft } from '../../hooks/input/useSubmitDraft';
import type { Suggestion } from '../../utils/suggestions';
import { ComposerField } from './ComposerField';
import { PlainItemsBanner } from './PlainItemsBanner';
import { SlowParseBanner } from './SlowParseBanner';
import { SuggestionChips } from './SuggestionChips';
import { ListeningPanel } from './voice/ListeningPanel';
import { MicButton } from './voice/MicButton';
import { canUseSpeech, SpeechHint } from './voice/SpeechHint';

interface ItemComposerProps {
  listId: string;
  /** Only the field and its suggestions, for use inside another footer. */
  isInline?: boolean;
}

/** Text and voice input for a list. It is the last child of `Screen`, which its listening panel covers. */
export const ItemComposer = memo(function ItemComposerContent({ listId, isInline = false }: ItemComposerProps) {
  const text = useDraft(listId);
  const { setDraft, appendToDraft } = useDrafts();
  const { submitDraft, isParsing, skipParse, errorMessage, clearError } = useSubmitDraft(listId);
  const speech = useSpeechInput({
    onFinished: submitTranscript,
    onInterrupted: transcript => appendToDraft(listId, transcript),
  });

  function submitTranscript(transcript: string) {
    if (transcript.trim() === '') return showToast('We didn’t catch that. Try again.');
    appendToDraft(listId, transcript);
    void submitDraft();
  }

  function changeText(nextText: string) {
    clearError();
    setDraft(listId, nextText);
  }

  function selectSuggestion({ completedText }: Suggestion) {
    const hasSeveralItems = /[,\n]| and /.test(text);
    setDraft(listId, hasSeveralItems ? `${completedText}, ` : completedText);
    if (!hasSeveralItems) void submitDraft();
  }

  const input = (
    <View className="gap-2">
      {errorMessage && <Banner tone="danger" icon={CircleAlert} message={errorMessage} />}
      {isParsing ? <SlowParseBanner onSkip={skipParse} /> : <SuggestionChips text={text} onSelect={selectSuggestion} />}
      <ComposerField
        text={text}
        onChangeText={changeText}
        onSubmit={submitDraft}
        isBusy={isParsing}
        autoFocus={isInline}
        idleButton={!isInline && canUseSpeech(speech.availability) && <MicButton speech={speech} />}
      />
    </View>
  );
  if (isInline) return input;

  return (
    <>
      <ScreenFooter>
        {text === '' && <PlainItemsBanner listId={listId} />}
        {text === '' && <SpeechHint availability={speech.availability} />}
        {input}
        <CheckPackNote />
      </ScreenFooter>
      {speech.phase !== 'idle' && <ListeningPanel speech={speech} />}
    </>
  );
});
