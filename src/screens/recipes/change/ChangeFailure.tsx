import { View } from 'react-native';
import { AppText } from '../../../components/AppText';

export function ChangeFailure({ reason }: { reason: string }) {
  return (
    <View role="alert" className="rounded-field bg-dangerMuted px-3.5 py-2.5">
      <AppText variant="captionStrong" color="danger">
        Couldn't change recipe, try again
      </AppText>
      <AppText variant="caption" color="danger">
        {reason}
      </AppText>
    </View>
  );
}
