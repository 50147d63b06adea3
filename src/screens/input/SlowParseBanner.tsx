import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';

const SLOW_PARSE_DELAY_MS = 2500;

/** Mounted while text is being parsed. It appears only when that takes long. */
export function SlowParseBanner({ onSkip }: { onSkip: () => void }) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_PARSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isSlow && (
      <Banner tone="neutral" message="This is taking a while." action={{ label: 'Add as typed', onPress: onSkip }} />
    )
  );
}
