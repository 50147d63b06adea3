import { useState } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';
import { Button } from '../../src/components/Button';
import { SectionTitle } from '../../src/components/SectionTitle';
import { TextField } from '../../src/components/TextField';
import type { FakeLinks } from '../fakes/FakeLinks';
import type { FakeWidgetPublisher } from '../fakes/FakeWidgetPublisher';
import type { InMemoryShortcutInbox } from '../fakes/InMemoryShortcutInbox';
import { ChoiceChips } from './ChoiceChips';

interface ShortcutSectionProps {
  platform: { links: FakeLinks; shortcutInbox: InMemoryShortcutInbox; widgetPublisher: FakeWidgetPublisher };
  onClose: () => void;
}

export function ShortcutSection({
  platform: { links, shortcutInbox, widgetPublisher },
  onClose,
}: ShortcutSectionProps) {
  const lists = useStore(widgetPublisher.snapshot)?.lists ?? [];
  const [text, setText] = useState('two lemons');
  const [listId, setListId] = useState('');
  const listChoices = [
    { value: '', label: 'To the latest list' },
    ...lists.map(({ id, content }) => ({ value: id, label: `To ${content.title}` })),
  ];

  function sendSiriRequest() {
    shortcutInbox.sendRequest({ id: createUuid(), text, listId: listId || null });
    onClose();
  }

  function sendAndroidLink() {
    const listName = lists.find(({ id }) => id === listId)?.content.title ?? '';
    links.sendUrl(`punnet://add?${new URLSearchParams({ text, list: listName })}`);
    onClose();
  }

  return (
    <>
      <SectionTitle title="Voice shortcut" />
      <View className="gap-3">
        <TextField label="What the assistant heard" value={text} onChangeText={setText} />
        <ChoiceChips choices={listChoices} initialValue={listId} onChange={setListId} />
        <Button label="Send as Siri does" variant="secondary" isCompact onPress={sendSiriRequest} />
        <Button label="Send as Android does" variant="secondary" isCompact onPress={sendAndroidLink} />
      </View>
    </>
  );
}
