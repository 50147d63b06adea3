import type {
  RecognizedLine,
  SpeechAvailability,
  SpeechListener,
  SpeechSession,
  Transcriber,
} from '../../src/platform/transcriber';

export const SAMPLE_PHRASES = [
  'Tacos for four, two litres of milk and some bananas',
  'um we’re out of milk, three dinners for four, and two no three tins of chopped tomatoes',
  'a dozen eggs half a kilo of mince salt and vinegar crisps and peanut butter',
  'put coffee on my list',
] as const;

const WORD_INTERVAL_MS = 220;
const LEVEL_INTERVAL_MS = 80;
const LAST_WORD_DELAYS_MS = { prompt: 400, slow: 15_000 };

/** Plays a sample phrase word by word. Like a real recognizer, it delivers the last word after `stop`. */
export class ScriptedTranscriber implements Transcriber {
  readonly sourceLabel = 'Sample phrase · the preview has no microphone';
  phrase: string = SAMPLE_PHRASES[0];
  availability: SpeechAvailability = 'available';
  lastWordSpeed: keyof typeof LAST_WORD_DELAYS_MS = 'prompt';

  constructor(readonly recognizeText: (imageUri: string) => Promise<RecognizedLine[]>) {}

  async getSpeechAvailability(): Promise<SpeechAvailability> {
    return this.availability;
  }

  requestSpeechPermission(): Promise<SpeechAvailability> {
    return this.getSpeechAvailability();
  }

  async startListening(listener: SpeechListener): Promise<SpeechSession> {
    const words = this.phrase.split(' ');
    let wordCount = 0;
    const isSpeaking = () => wordCount < words.length - 1;
    const wordTimer = setInterval(() => {
      if (isSpeaking()) listener.onTranscript(words.slice(0, ++wordCount).join(' '));
    }, WORD_INTERVAL_MS);
    const levelTimer = setInterval(() => listener.onLevel(Math.random() * (isSpeaking() ? 1 : 0.2)), LEVEL_INTERVAL_MS);
    const cancel = () => [wordTimer, levelTimer].forEach(clearInterval);
    return {
      cancel,
      stop: () => {
        cancel();
        return new Promise(resolve =>
          setTimeout(() => resolve(words.slice(0, wordCount + 1).join(' ')), LAST_WORD_DELAYS_MS[this.lastWordSpeed]),
        );
      },
    };
  }
}
