import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Illustration } from '../../components/illustrations/Illustration';
import { useIsShortWindow } from '../../hooks/useWindowSize';

interface IntroProps {
  illustration: string;
  title: string;
  message: string;
}

/** The picture, heading and sentence at the top of a step. */
export function Intro({ illustration, title, message }: IntroProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="items-center gap-2 px-2 pb-5">
      {!isShortWindow && (
        <View className="mb-2 h-28 w-28 items-center justify-center rounded-full bg-primaryMuted">
          <Illustration name={illustration} size={68} />
        </View>
      )}
      <AppText variant="title" role="heading" className="max-w-full text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="max-w-full text-center">
        {message}
      </AppText>
    </View>
  );
}
