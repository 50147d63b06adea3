import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Chain } from '../../services/generated';
import { TONES, type Tone } from '../../theme/tones';

const CHAIN_TONES: Record<Chain, Tone> = { A: 'primary', B: 'info', C: 'promotion' };

/** The chain's initial on a colour of its own. */
export function ChainTile({
  chain,
  chainName,
  isMuted = false,
}: {
  chain: Chain;
  chainName: string;
  isMuted?: boolean;
}) {
  const { className, color } = TONES[isMuted ? 'neutral' : CHAIN_TONES[chain]];
  return (
    <View aria-hidden className={clsx('h-10 w-10 items-center justify-center rounded-thumbnail', className)}>
      <AppText variant="heading" color={color} allowFontScaling={false}>
        {[...chainName][0]}
      </AppText>
    </View>
  );
}
