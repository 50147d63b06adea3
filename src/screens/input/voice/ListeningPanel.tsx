import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import { Icon } from '../../../components/Icon';
import { usePlatform } from '../../../contexts/PlatformContext';
import type { SpeechInput } from '../../../hooks/input/useSpeechInput';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { capitalize } from '../../../utils/text';
import { HoldControls } from './HoldControls';
import { LevelMeter } from './LevelMeter';

const MAX_VISIBLE_WORD_COUNT = 18;
/** A recognizer often revises its latest words, so they are shown muted. */
const PROVISIONAL_WORD_COUNT = 2;

function ElapsedTime() {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds(previousSeconds => previousSeconds + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return <AppText variant="item">{`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}</AppText>;
}

function Transcript({ transcript }: { transcript: string }) {
  const words = capitalize(transcript).split(' ');
  const settledText = words
    .slice(-MAX_VISIBLE_WORD_COUNT, -PROVISIONAL_WORD_COUNT)
    .map(word => `${word} `)
    .join('');
  return (
    <AppText variant="title" className="min-h-[90px] pr-12">
      {words.length > MAX_VISIBLE_WORD_COUNT ? `… ${settledText}` : settledText}
      <AppText variant="title" color="textSecondary">
        {words.slice(-PROVISIONAL_WORD_COUNT).join(' ') || 'Say what you need'}…
      </AppText>
    </AppText>
  );
}

/** Covers the screen while the app listens. */
export function ListeningPanel({ speech }: { speech: SpeechInput }) {
  const { transcriber } = usePlatform();
  const insets = useSafeAreaInsets();
  useHardwareBack(true, speech.interruptListening);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Listening"
      className="absolute inset-0 justify-end bg-scrim"
      style={{ top: -insets.top }}
    >
      <FontScaleLimit>
        <View className="gap-3 rounded-t-sheet bg-background px-5 pt-6" style={{ paddingBottom: insets.bottom + 12 }}>
          <View className="flex-row items-center gap-2">
            <Icon icon={ShieldCheck} color="primary" size={16} />
            <AppText variant="captionStrong" color="primary" className="flex-1">
              {transcriber.sourceLabel}
            </AppText>
          </View>
          <Transcript transcript={speech.transcript} />
          <LevelMeter levels={speech.levels} />
          <View className="min-h-20 flex-row items-center gap-2">
            <ElapsedTime />
            {speech.phase === 'locked' ? (
              <>
                <Button label="Cancel" variant="secondary" onPress={speech.cancelListening} className="ml-3 flex-1" />
                <Button label="Done" icon={Check} onPress={speech.finishListening} className="flex-1" />
              </>
            ) : (
              <HoldControls isFinishing={speech.phase === 'finishing'} />
            )}
          </View>
        </View>
      </FontScaleLimit>
    </View>
  );
}
