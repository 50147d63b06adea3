import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { usePlatform } from '../../../contexts/PlatformContext';
import { findInviteToken } from './findInviteToken';

function PasteInviteForm({ onToken }: { onToken: (token: string) => void }) {
  const { clipboard } = usePlatform();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function changeText(newText: string) {
    setText(newText);
    setError(null);
  }

  function pasteText() {
    clipboard
      .readText()
      .then(changeText, () => setError('We couldn’t read the clipboard. Paste into the field instead.'));
  }

  function submitText() {
    const token = findInviteToken(text);
    if (token) onToken(token);
    else setError('That isn’t a Punnet invite. Copy the whole link and try again.');
  }

  return (
    <View className="gap-3">
      <TextField
        label="Invite link"
        placeholder="https://…"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        trailing={
          <IconButton icon={ClipboardPaste} label="Paste" color="primary" hasBackground={false} onPress={pasteText} />
        }
      />
      <Button label="Continue" onPress={submitText} />
    </View>
  );
}

export function PasteInviteSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const navigation = useNavigation();

  function openInvite(token: string) {
    onClose();
    navigation.navigate('JoinHousehold', { token });
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Join a household">
      <PasteInviteForm onToken={openInvite} />
    </Sheet>
  );
}
