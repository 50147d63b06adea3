import Archive from 'lucide-react-native/icons/archive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LegalLinks } from '../../components/LegalLinks';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

const PRIVACY_TOPICS = [
  {
    icon: Archive,
    title: 'What we keep',
    text: 'Your email and name, subscription status and how much AI you use, with your lists, recipes and household details.',
  },
  {
    icon: Users,
    title: 'Only your household sees it',
    text: 'Lists, recipes and household details are shared only with your household. Private ones are yours alone.',
  },
  {
    icon: Sparkles,
    title: 'Never used for AI training',
    text: 'The AI sees only list or recipe text, never who you are or your household details.',
  },
  {
    icon: Smartphone,
    title: 'Voice and photos stay here',
    text: 'Speech and recipe photos are turned into text on this phone, and never leave it.',
  },
  {
    icon: Store,
    title: 'Supermarket passwords',
    text: 'You sign in on the supermarket’s own site. Punnet never sees your password.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScreenScrollView>
        <RowCard className="mb-2">
          {PRIVACY_TOPICS.map(({ icon, title, text }) => (
            <View key={title} className="flex-row gap-3 p-4">
              <IconTile icon={icon} />
              <View className="flex-1 gap-1">
                <AppText variant="item" role="heading">
                  {title}
                </AppText>
                <AppText color="textSecondary">{text}</AppText>
              </View>
            </View>
          ))}
        </RowCard>
        <LegalLinks />
      </ScreenScrollView>
    </Screen>
  );
}
