import MicOff from 'lucide-react-native/icons/mic-off';
import { Banner } from '../../../components/Banner';
import { usePlatform } from '../../../contexts/PlatformContext';
import type { SpeechAvailability } from '../../../platform/transcriber';

const HINTS: Partial<Record<SpeechAvailability, string>> = {
  permissionDenied: 'To add by voice, allow the microphone and speech recognition.',
  modelMissing: 'To add by voice, download English for offline dictation in your phone’s settings.',
  unsupported: 'This phone can’t turn speech into text by itself, so voice is off.',
};

export function canUseSpeech(availability: SpeechAvailability): boolean {
  return HINTS[availability] === undefined;
}

export function SpeechHint({ availability }: { availability: SpeechAvailability }) {
  const { links } = usePlatform();
  const message = HINTS[availability];
  if (!message) return null;
  const action =
    availability === 'permissionDenied'
      ? { label: 'Settings', onPress: () => void links.openAppSettings() }
      : undefined;
  return <Banner tone="neutral" icon={MicOff} message={message} action={action} />;
}
