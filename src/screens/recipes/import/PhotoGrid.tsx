import X from 'lucide-react-native/icons/x';
import { Image, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';

const IMAGE_STYLE = { width: '100%', aspectRatio: 3 / 4 } as const;

interface PhotoGridProps {
  imageUris: string[];
  isDisabled: boolean;
  onRemove: (imageUri: string) => void;
}

export function PhotoGrid({ imageUris, isDisabled, onRemove }: PhotoGridProps) {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {imageUris.map((uri, index) => (
        <View key={uri} className="w-1/2 p-1.5">
          <Card>
            <Image source={{ uri }} alt={`Page ${index + 1}`} resizeMethod="resize" style={IMAGE_STYLE} />
            <View className="flex-row items-center justify-between pl-3">
              <View>
                <Badge label={`Page ${index + 1}`} />
              </View>
              <IconButton
                icon={X}
                label={`Remove page ${index + 1}`}
                hasBackground={false}
                isDisabled={isDisabled}
                onPress={() => onRemove(uri)}
              />
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}
