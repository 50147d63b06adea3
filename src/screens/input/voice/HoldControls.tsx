import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useThemeColors } from '../../../theme/useThemeColors';

/** What the finger on the mic can do next. */
export function HoldControls({ isFinishing }: { isFinishing: boolean }) {
  const colors = useThemeColors();
  return (
    <>
      <View className="flex-1 flex-row items-center justify-center gap-1.5">
        {!isFinishing && <Icon icon={ChevronLeft} color="textSecondary" size={18} />}
        <AppText variant="item" color="textSecondary" className="shrink">
          {isFinishing ? 'Finishing…' : 'Slide to cancel'}
        </AppText>
      </View>
      <View className="-mr-3 h-20 w-20 items-center justify-center rounded-full bg-primaryMuted">
        {!isFinishing && (
          <View
            accessible
            role="img"
            aria-label="Slide up to lock"
            className="absolute bottom-[92px] items-center gap-2 rounded-full bg-surfaceMuted px-3 py-3.5"
          >
            <Icon icon={Lock} color="textSecondary" size={18} />
            <Icon icon={ChevronUp} color="textSecondary" size={16} />
          </View>
        )}
        <View className="h-16 w-16 items-center justify-center rounded-full bg-primary">
          {isFinishing ? (
            <ActivityIndicator color={colors.onPrimary} aria-label="Finishing" />
          ) : (
            <Icon icon={Mic} color="onPrimary" size={26} />
          )}
        </View>
      </View>
    </>
  );
}
