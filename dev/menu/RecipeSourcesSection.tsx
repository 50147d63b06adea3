import { View } from 'react-native';
import { Chip } from '../../src/components/Chip';
import { SectionTitle } from '../../src/components/SectionTitle';
import type { SharedContent } from '../../src/platform/recipeSources';
import type { Clipboard } from '../../src/platform/system';
import type { InMemoryShareInbox } from '../fakes/InMemoryShareInbox';
import type { SamplePhotoPicker } from '../recipes/SamplePhotoPicker';
import { SAMPLE_PHOTOS } from '../recipes/samplePhotos';
import { ChoiceChips } from './ChoiceChips';

const SAMPLE_LINKS = {
  'Copy a recipe link': 'https://kitchen.example/shakshuka',
  'Copy a link with no markup': 'https://blog.example/banana-bread',
  'Copy a link with no recipe': 'https://blog.example/about',
};
const SAMPLE_SHARES: Record<string, SharedContent> = {
  'Share a link': { kind: 'text', text: 'You have to try this! https://kitchen.example/shakshuka' },
  'Share text': {
    kind: 'text',
    text: 'Overnight oats\nServes 2\n1 cup rolled oats\n1 cup milk\n2 tbsp honey\nStir together and chill overnight.',
  },
  'Share a photo': { kind: 'images', imageUris: [SAMPLE_PHOTOS.card.uri] },
};
const PHOTO_CHOICES = [
  { value: 'cookbook', label: SAMPLE_PHOTOS.cookbook.label },
  { value: 'card', label: SAMPLE_PHOTOS.card.label },
  { value: 'blank', label: SAMPLE_PHOTOS.blank.label },
  { value: 'permissionDenied', label: 'Photo access denied' },
] as const;

interface RecipeSourcesSectionProps {
  platform: { clipboard: Clipboard; photoPicker: SamplePhotoPicker; shareInbox: InMemoryShareInbox };
  onClose: () => void;
}

export function RecipeSourcesSection({
  platform: { clipboard, photoPicker, shareInbox },
  onClose,
}: RecipeSourcesSectionProps) {
  const actions = [
    ...Object.entries(SAMPLE_SHARES).map(([label, share]) => ({ label, run: () => shareInbox.sendShare(share) })),
    ...Object.entries(SAMPLE_LINKS).map(([label, url]) => ({ label, run: () => clipboard.writeText(url) })),
  ];
  return (
    <>
      <SectionTitle title="Recipes from other apps" />
      <View className="flex-row flex-wrap gap-2">
        {actions.map(({ label, run }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => {
              run();
              onClose();
            }}
          />
        ))}
      </View>
      <SectionTitle title="Next recipe photo" />
      <ChoiceChips
        choices={PHOTO_CHOICES}
        initialValue={photoPicker.nextResult}
        onChange={result => (photoPicker.nextResult = result)}
      />
    </>
  );
}
