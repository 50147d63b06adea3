import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';

const ASSURANCES = [
  { icon: FileText, text: 'Only list or recipe text is sent, to Punnet’s own server.' },
  { icon: EyeOff, text: 'The AI never sees who you are or your household’s details.' },
  { icon: ShieldCheck, text: 'Nothing is used for training. Turn it off any time in Settings.' },
];

interface AiConsentDialogProps {
  isVisible: boolean;
  isSaving: boolean;
  onAllow: () => void;
  onDecline: () => void;
}

export function AiConsentDialog({ isVisible, isSaving, onAllow, onDecline }: AiConsentDialogProps) {
  return (
    <Dialog
      isVisible={isVisible}
      onClose={onDecline}
      title="Let AI read what you add?"
      picture={<IconTile icon={Sparkles} />}
    >
      <AppText color="textSecondary">It turns “tacos for four” into the things to buy.</AppText>
      {ASSURANCES.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon icon={icon} color="primary" size={18} />
          <AppText variant="caption" className="flex-1">
            {text}
          </AppText>
        </View>
      ))}
      <View className="mt-2 gap-2">
        <Button label="Allow" onPress={onAllow} isLoading={isSaving} />
        <Button label="Not now" variant="secondary" onPress={onDecline} isDisabled={isSaving} />
      </View>
    </Dialog>
  );
}
