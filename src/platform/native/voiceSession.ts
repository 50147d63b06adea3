import Voice from '@react-native-voice/voice';
import type { SpeechListener, SpeechSession } from '../transcriber';

const DEVICE_LOCALE = '';
const FINAL_RESULT_TIMEOUT_MS = 2500;
/** Both platforms report the input level on a scale that ends at 10. */
const MAX_LEVEL = 10;
/** Android's ERROR_SPEECH_TIMEOUT and ERROR_NO_MATCH, and iOS's "No speech detected". */
const SILENCE_ERROR_CODES = ['6', '7', '1110'];

function destroyRecognizer(): Promise<unknown> {
  return Voice.destroy().catch(() => undefined);
}

/**
 * The patched recognizer ends at each pause, with exactly one final result or one error. A session restarts it and
 * joins the segments.
 */
export class VoiceSession implements SpeechSession {
  /** There is one native recognizer, so a session starts only after the previous one has released it. */
  private static pendingRelease: Promise<unknown> = Promise.resolve();

  private state: 'listening' | 'stopping' | 'ended' = 'listening';
  private readonly segments: string[] = [];
  private partialSegment = '';
  private onEnded?: () => void;

  constructor(
    private readonly listener: SpeechListener,
    private readonly onRecognizerError: (errorCode: string) => void,
  ) {}

  async start(): Promise<void> {
    await VoiceSession.pendingRelease;
    Voice.onSpeechPartialResults = ({ value }) => this.updateSegment(value?.[0]);
    Voice.onSpeechResults = ({ value }) => this.finishSegment(value?.[0]);
    Voice.onSpeechError = ({ error }) => this.handleError(error?.code ?? '');
    Voice.onSpeechVolumeChanged = ({ value = 0 }) => this.listener.onLevel(Math.min(Math.max(value / MAX_LEVEL, 0), 1));
    await Voice.start(DEVICE_LOCALE).catch((error: unknown) => {
      this.cancel();
      throw error;
    });
  }

  async stop(): Promise<string> {
    if (this.state === 'listening') {
      this.state = 'stopping';
      const timer = setTimeout(this.cancel, FINAL_RESULT_TIMEOUT_MS);
      await new Promise<void>(resolve => {
        this.onEnded = resolve;
        Voice.stop().catch(this.cancel);
      });
      clearTimeout(timer);
    }
    return this.getTranscript();
  }

  readonly cancel = (): void => {
    if (this.state === 'ended') return;
    this.state = 'ended';
    VoiceSession.pendingRelease = destroyRecognizer();
    this.onEnded?.();
  };

  private getTranscript(): string {
    return [...this.segments, this.partialSegment].filter(Boolean).join(' ');
  }

  /** A result can be empty although earlier ones were not, so an empty one replaces nothing. */
  private updateSegment(text: string | undefined): void {
    if (this.state === 'ended' || !text?.trim()) return;
    this.partialSegment = text.trim();
    this.listener.onTranscript(this.getTranscript());
  }

  private finishSegment(text?: string): void {
    this.updateSegment(text);
    this.segments.push(this.partialSegment);
    this.partialSegment = '';
    if (this.state === 'listening') Voice.start(DEVICE_LOCALE).catch(() => this.interrupt());
    else this.cancel();
  }

  private handleError(errorCode: string): void {
    if (this.state !== 'listening' || SILENCE_ERROR_CODES.includes(errorCode)) return this.finishSegment();
    this.onRecognizerError(errorCode);
    this.interrupt();
  }

  private interrupt(): void {
    const wasListening = this.state === 'listening';
    this.cancel();
    if (wasListening) this.listener.onInterrupted();
  }
}
