import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScreenFooter, ScreenScrollView } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionTitle } from '../../../components/SectionTitle';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useConsentGate } from '../../../hooks/recipes/useConsentGate';
import { useImportOnMount } from '../../../hooks/recipes/useImportOnMount';
import { getImportErrorMessage, useReadRecipePhotos } from '../../../hooks/recipes/useRecipeDrafts';
import type { ScreenProps } from '../../../navigation/types';
import type { PhotoSource } from '../../../platform/recipeSources';
import { ConsentNeededBanner } from './ConsentNeededBanner';
import { PhotoAccessProblem, type PhotoProblem } from './PhotoAccessProblem';
import { PhotoGrid } from './PhotoGrid';

export function RecipePhotosScreen({ navigation, route }: ScreenProps<'RecipePhotos'>) {
  const sharedImageUris = route.params?.sharedImageUris;
  const { photoPicker } = usePlatform();
  const [imageUris, setImageUris] = useState(sharedImageUris ?? []);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const reading = useReadRecipePhotos();
  const { runWithConsent, isConsentDeclined } = useConsentGate();
  const hasPhotos = imageUris.length > 0;

  function changePhotos(uris: string[]) {
    reading.reset();
    setImageUris([...new Set(uris)]);
  }

  async function addPhotos(source: PhotoSource) {
    const result = await photoPicker.pickPhotos(source);
    if (result.outcome === 'picked') changePhotos([...imageUris, ...result.imageUris]);
    setProblem(
      result.outcome === 'permissionDenied' || result.outcome === 'unavailable'
        ? { source, reason: result.outcome }
        : null,
    );
  }

  function readPhotos(uris: string[]) {
    const sourceType = sharedImageUris ? 'share' : 'photo';
    return runWithConsent(() =>
      reading.mutate(uris, { onSuccess: draft => navigation.replace('RecipeReview', { draft, sourceType }) }),
    );
  }

  useImportOnMount(sharedImageUris, readPhotos);

  const sourceButtonProps = { isCompact: hasPhotos, isDisabled: reading.isPending, className: 'grow' };
  const sourceButtons = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...sourceButtonProps}
        label="Choose"
        accessibleName="Choose photos"
        variant="secondary"
        icon={Images}
        onPress={() => addPhotos('library')}
      />
      <Button
        {...sourceButtonProps}
        label="Take photo"
        variant={hasPhotos ? 'secondary' : 'primary'}
        icon={Camera}
        onPress={() => addPhotos('camera')}
      />
    </View>
  );
  return (
    <Screen>
      <ScreenHeader title={sharedImageUris ? 'Shared photos' : 'Photos'} isModal />
      <ScreenScrollView>
        {problem && <PhotoAccessProblem problem={problem} isCompact={hasPhotos} />}
        {!problem && !hasPhotos && (
          <EmptyState
            illustration="camera"
            title="Snap the page"
            message="A cookbook or a handwritten card, flat and in good light. Add a photo for each page."
          />
        )}
        {hasPhotos && (
          <>
            <PhotoGrid
              imageUris={imageUris}
              isDisabled={reading.isPending}
              onRemove={uri => changePhotos(imageUris.filter(other => other !== uri))}
            />
            <SectionTitle title="Another page?" />
            {sourceButtons}
          </>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {isConsentDeclined && <ConsentNeededBanner />}
        {reading.isError && <Banner tone="danger" icon={CircleAlert} message={getImportErrorMessage(reading.error)} />}
        {hasPhotos ? (
          <Button label="Read the recipe" isLoading={reading.isPending} onPress={() => readPhotos(imageUris)} />
        ) : (
          sourceButtons
        )}
        <AppText variant="footnote" color="textSecondary" className="text-center">
          Photos are read on your phone and never leave it.
        </AppText>
      </ScreenFooter>
    </Screen>
  );
}
