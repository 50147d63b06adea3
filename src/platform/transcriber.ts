import type { Unsubscribe } from './unsubscribe';

/** `undetermined` means that the system has not asked for the microphone or speech permission yet. */
export type SpeechAvailability = 'available' | 'undetermined' | 'permissionDenied' | 'modelMissing' | 'unsupported';

export interface SpeechListener {
  /** Receives the whole transcript so far, across pauses. */
  onTranscript(transcript: string): void;
  /** Receives the input level, from 0 to 1. */
  onLevel(level: number): void;
  /** Listening ended without `stop` or `cancel`, for example through a phone call or a recognizer error. */
  onInterrupted(): void;
}

export interface SpeechSession {
  /** Resolves with the final transcript, after the recognizer has delivered the last word or timed out. */
  stop(): Promise<string>;
  cancel: Unsubscribe;
}

/** On-device recognition of speech and of text in photos. Neither audio nor images leave the phone. */
export interface Transcriber {
  /** Tells the person where the speech is processed; shown while listening. */
  readonly sourceLabel: string;
  getSpeechAvailability(): Promise<SpeechAvailability>;
  requestSpeechPermission(): Promise<SpeechAvailability>;
  /** Listens until the session is stopped or cancelled; a pause does not end it. */
  startListening(listener: SpeechListener): Promise<SpeechSession>;
  recognizeText(imageUri: string): Promise<RecognizedLine[]>;
}

/** One line of text in a photo. Coordinates are fractions of the upright image, with the origin at the top left. */
export interface RecognizedLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}
