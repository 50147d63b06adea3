import { useState } from 'react';
import { View } from 'react-native';
import { Illustration } from '../../components/illustrations/Illustration';

const PICTURES = [
  { name: 'broccoli', left: '20%', top: '22%', size: 66, rotate: '-10deg' },
  { name: 'lemon', left: '52%', top: '15%', size: 54, rotate: '20deg' },
  { name: 'bread', left: '80%', top: '23%', size: 72, rotate: '8deg' },
  { name: 'strawberry', left: '52%', top: '50%', size: 96, rotate: '0deg' },
  { name: 'carrot', left: '19%', top: '73%', size: 74, rotate: '-12deg' },
  { name: 'egg', left: '51%', top: '84%', size: 50, rotate: '-8deg' },
  { name: 'cheese-wedge', left: '82%', top: '75%', size: 68, rotate: '6deg' },
] as const;

const FULL_SIZE_HEIGHT = 320;

/** Takes the height that the form leaves free. */
export function WelcomeArtwork() {
  const [height, setHeight] = useState(FULL_SIZE_HEIGHT);
  const scale = Math.min(1, height / FULL_SIZE_HEIGHT + 0.15);
  return (
    <View
      aria-hidden
      className="min-h-28 grow overflow-hidden rounded-sheet bg-primaryMuted"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {PICTURES.map(({ name, left, top, size, rotate }) => (
        <View
          key={name}
          className="absolute"
          style={{ left, top, margin: (-size * scale) / 2, transform: [{ rotate }] }}
        >
          <Illustration name={name} size={size * scale} />
        </View>
      ))}
    </View>
  );
}
