import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { parsePageAddress } from '../../cart/pageAddress';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';

/** A long host name loses its start, because its end says whose site it is. */
export function SiteAddress({ url }: { url: string }) {
  const { host = 'Unknown site', isSecure = false } = parsePageAddress(url) ?? {};
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon icon={isSecure ? Lock : Globe} size={14} color="textSecondary" />
      <AppText variant="captionStrong" color="textSecondary" numberOfLines={1} ellipsizeMode="head" className="shrink">
        {host}
      </AppText>
    </View>
  );
}
