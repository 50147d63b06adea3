import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { usePlatform } from '../../../contexts/PlatformContext';
import type { PhotoSource } from '../../../platform/recipeSources';

export interface PhotoProblem {
  source: PhotoSource;
  reason: 'permissionDenied' | 'unavailable';
}

const TITLES = {
  camera: { permissionDenied: 'Camera access is off', unavailable: 'The camera isn’t available' },
  library: { permissionDenied: 'Photo access is off', unavailable: 'Your photos aren’t available' },
};

export function PhotoAccessProblem({
  problem: { source, reason },
  isCompact,
}: {
  problem: PhotoProblem;
  isCompact: boolean;
}) {
  const navigation = useNavigation();
  const { links } = usePlatform();
  const title = TITLES[source][reason];
  const settingsAction =
    reason === 'permissionDenied' ? { label: 'Open Settings', onPress: () => void links.openAppSettings() } : undefined;

  if (isCompact) return <Banner tone="warning" icon={Lock} className="mb-3" message={title} action={settingsAction} />;
  return (
    <EmptyState
      illustration="locked"
      tone="warning"
      title={title}
      message="You can still add the recipe as text or from a link."
    >
      {settingsAction && <Button {...settingsAction} variant="secondary" isCompact />}
      <Button
        label="Type or paste text"
        variant="link"
        isCompact
        onPress={() => navigation.dispatch(StackActions.replace('DescribeRecipe'))}
      />
      <Button
        label="Use a link"
        variant="link"
        isCompact
        onPress={() => navigation.dispatch(StackActions.replace('RecipeLink'))}
      />
    </EmptyState>
  );
}
