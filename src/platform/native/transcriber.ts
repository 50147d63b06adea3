import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { SpeechAvailability, SpeechListener, SpeechSession, Transcriber } from '../transcriber';
import { speechPermission } from './permissions';
import TextRecognition from './specs/NativeTextRecognition';
import { VoiceSession } from './voiceSession';

const AVAILABILITY_BY_PERMISSION = {
  granted: 'available',
  denied: 'permissionDenied',
  undetermined: 'undetermined',
} as const;

const AVAILABILITY_BY_ERROR_CODE: Partial<Record<string, SpeechAvailability>> = {
  // Android's ERROR_LANGUAGE_NOT_SUPPORTED and ERROR_LANGUAGE_UNAVAILABLE.
  '12': 'unsupported',
  '13': 'modelMissing',
  // iOS's "assets are not installed" and "Siri and Dictation are disabled".
  '102': 'modelMissing',
  '201': 'modelMissing',
};

export class OnDeviceTranscriber implements Transcriber {
  readonly sourceLabel = 'Listening · audio stays on your phone';
  /** Known only from a failed start. It is reported once, because the person may install the language next. */
  private failedAvailability: SpeechAvailability | undefined;

  async getSpeechAvailability(): Promise<SpeechAvailability> {
    const { failedAvailability } = this;
    this.failedAvailability = undefined;
    if (failedAvailability) return failedAvailability;
    const permission = await speechPermission.getState();
    const hasOnDeviceRecognizer = await Voice.isAvailable().catch(() => false);
    if (!hasOnDeviceRecognizer && Platform.OS === 'android') return 'unsupported';
    // Every phone that runs iOS 17 can recognize on the device, once the language is installed.
    if (!hasOnDeviceRecognizer && permission === 'granted') return 'modelMissing';
    return AVAILABILITY_BY_PERMISSION[permission];
  }

  async requestSpeechPermission(): Promise<SpeechAvailability> {
    await speechPermission.request();
    return this.getSpeechAvailability();
  }

  async startListening(listener: SpeechListener): Promise<SpeechSession> {
    const session = new VoiceSession(listener, errorCode => {
      this.failedAvailability = AVAILABILITY_BY_ERROR_CODE[errorCode];
    });
    await session.start();
    return session;
  }

  recognizeText(imageUri: string) {
    return TextRecognition.recognizeText(imageUri);
  }
}
