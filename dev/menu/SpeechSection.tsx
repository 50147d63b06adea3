import { SectionTitle } from '../../src/components/SectionTitle';
import { SAMPLE_PHRASES, type ScriptedTranscriber } from '../fakes/ScriptedTranscriber';
import { ChoiceChips } from './ChoiceChips';

const PHRASE_CHOICES = SAMPLE_PHRASES.map(phrase => ({ value: phrase, label: phrase }));
const LAST_WORD_CHOICES = [
  { value: 'prompt', label: 'Last word is prompt' },
  { value: 'slow', label: 'Last word is slow' },
] as const;
const AVAILABILITY_CHOICES = [
  { value: 'available', label: 'Speech available' },
  { value: 'permissionDenied', label: 'Microphone denied' },
  { value: 'modelMissing', label: 'Language not downloaded' },
  { value: 'unsupported', label: 'No on-device speech' },
] as const;

export function SpeechSection({ transcriber }: { transcriber: ScriptedTranscriber }) {
  return (
    <>
      <SectionTitle title="Sample phrase for the mic" />
      <ChoiceChips
        choices={PHRASE_CHOICES}
        initialValue={transcriber.phrase}
        onChange={phrase => (transcriber.phrase = phrase)}
      />
      <SectionTitle title="After the mic is released" />
      <ChoiceChips
        choices={LAST_WORD_CHOICES}
        initialValue={transcriber.lastWordSpeed}
        onChange={speed => (transcriber.lastWordSpeed = speed)}
      />
      <SectionTitle title="Speech, from the next list opened" />
      <ChoiceChips
        choices={AVAILABILITY_CHOICES}
        initialValue={transcriber.availability}
        onChange={availability => (transcriber.availability = availability)}
      />
    </>
  );
}
