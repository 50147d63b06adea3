import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { showToast } from '../../components/Toast';
import { usePlatform } from '../../contexts/PlatformContext';
import type { SpeechAvailability, SpeechSession } from '../../platform/transcriber';

export type SpeechPhase = 'idle' | 'holding' | 'locked' | 'finishing';

export const LEVEL_COUNT = 24;
const SILENT_LEVELS = Array.from({ length: LEVEL_COUNT }, () => 0);

interface SpeechHandlers {
  onFinished: (transcript: string) => void;
  /** Listening ended without the person finishing it, so `transcript` may be incomplete. */
  onInterrupted: (transcript: string) => void;
}

interface Recording {
  session: Promise<SpeechSession | null>;
  transcript: string;
  isFinishing: boolean;
}

export function useSpeechInput({ onFinished, onInterrupted }: SpeechHandlers) {
  const { transcriber, haptics } = usePlatform();
  const [availability, setAvailability] = useState<SpeechAvailability>('undetermined');
  const [phase, setPhase] = useState<SpeechPhase>('idle');
  const [transcript, setTranscript] = useState('');
  const levels = useSharedValue(SILENT_LEVELS);
  const recordingRef = useRef<Recording>(null);

  function refreshAvailability() {
    void transcriber.getSpeechAvailability().then(setAvailability);
  }

  function discardRecording() {
    void recordingRef.current?.session.then(session => session?.cancel());
    recordingRef.current = null;
    setPhase('idle');
  }

  function interruptRecording(recording: Recording | null) {
    if (!recording || recording !== recordingRef.current) return;
    discardRecording();
    refreshAvailability();
    onInterrupted(recording.transcript);
  }

  function startListening(initialPhase: 'holding' | 'locked') {
    if (recordingRef.current) return;
    // The system's permission dialog ends the touch, so this press only asks.
    if (availability !== 'available') return void transcriber.requestSpeechPermission().then(setAvailability);
    const session = transcriber
      .startListening({
        onTranscript(text) {
          recording.transcript = text;
          if (recording === recordingRef.current) setTranscript(text);
        },
        onLevel: level => levels.set(previousLevels => [...previousLevels.slice(1), level]),
        onInterrupted: () => interruptRecording(recording),
      })
      .catch(() => {
        interruptRecording(recording);
        showToast('We couldn’t start listening. Try again, or type it instead.');
        return null;
      });
    const recording: Recording = { session, transcript: '', isFinishing: false };
    recordingRef.current = recording;
    levels.set(SILENT_LEVELS);
    setTranscript('');
    setPhase(initialPhase);
    haptics.playLightImpact();
  }

  function lockListening() {
    if (!recordingRef.current) return;
    setPhase('locked');
    haptics.playLightImpact();
  }

  function cancelListening() {
    if (!recordingRef.current) return;
    discardRecording();
    haptics.playLightImpact();
  }

  async function finishListening() {
    const recording = recordingRef.current;
    if (!recording || recording.isFinishing) return;
    recording.isFinishing = true;
    setPhase('finishing');
    const finalTranscript = await (await recording.session)?.stop().catch(() => recording.transcript);
    if (recording !== recordingRef.current) return;
    recordingRef.current = null;
    setPhase('idle');
    onFinished(finalTranscript ?? '');
  }

  const handleAppState = useEffectEvent((state: string) =>
    state === 'active' ? refreshAvailability() : interruptRecording(recordingRef.current),
  );

  useEffect(() => {
    handleAppState('active');
    const subscription = AppState.addEventListener('change', state => handleAppState(state));
    return () => {
      subscription.remove();
      handleAppState('background');
    };
  }, []);

  return {
    availability,
    phase,
    transcript,
    levels,
    startListening,
    lockListening,
    cancelListening,
    finishListening,
    interruptListening: () => interruptRecording(recordingRef.current),
  };
}

export type SpeechInput = ReturnType<typeof useSpeechInput>;
