import { useState } from 'react';
import { Image, View } from 'react-native';
import { useStore } from 'zustand';
import logoUrl from '../../assets/icon/logo.png';
import { AppText } from '../../src/components/AppText';
import { SectionTitle } from '../../src/components/SectionTitle';
import { Tappable } from '../../src/components/Tappable';
import type { WidgetContent } from '../../src/platform/homeScreen';
import { FLOATING_SHADOW } from '../../src/theme/effects';
import { selectWidgetContent, SIGNED_OUT_SNAPSHOT } from '../../src/utils/widgetSnapshot';
import type { FakeLinks } from '../fakes/FakeLinks';
import type { FakeWidgetPublisher } from '../fakes/FakeWidgetPublisher';
import { ChoiceChips } from './ChoiceChips';

/** Drawn like src/platform/native/android/ListWidget.tsx and ios/PunnetWidget/ListWidgetView.swift. */
function WidgetPreview({ content, onPress }: { content: WidgetContent; onPress: () => void }) {
  const { title, headline, itemLabels, message } = content;
  return (
    <View className="self-center rounded-card" style={FLOATING_SHADOW}>
      <Tappable label="Widget" onPress={onPress} className="h-[196px] w-[196px] rounded-card bg-surface p-3.5">
        <View className="flex-row">
          <AppText variant="label" color="textSecondary" numberOfLines={1} className="flex-1">
            {title}
          </AppText>
          <Image aria-hidden source={{ uri: logoUrl }} style={{ width: 20, height: 20 }} />
        </View>
        <AppText variant="title" color="primary" numberOfLines={1}>
          {headline}
        </AppText>
        <View className="my-[3px] gap-px">
          {itemLabels.map((label, index) => (
            <View key={index} className="flex-row items-center gap-[7px]">
              <View className="h-[5px] w-[5px] rounded-full bg-primary" />
              <AppText variant="captionStrong" numberOfLines={1} className="flex-1">
                {label}
              </AppText>
            </View>
          ))}
        </View>
        <AppText variant="footnote" color="textSecondary">
          {message}
        </AppText>
      </Tappable>
    </View>
  );
}

interface WidgetSectionProps {
  platform: { links: FakeLinks; widgetPublisher: FakeWidgetPublisher };
  onClose: () => void;
}

export function WidgetSection({ platform: { links, widgetPublisher }, onClose }: WidgetSectionProps) {
  const snapshot = useStore(widgetPublisher.snapshot) ?? SIGNED_OUT_SNAPSHOT;
  const [listId, setListId] = useState('');
  const content = selectWidgetContent(snapshot, listId || null);
  const listChoices = [
    { value: '', label: 'Show the latest list' },
    ...snapshot.lists.map(list => ({ value: list.id, label: `Show ${list.content.title}` })),
    { value: 'deleted', label: 'Show a deleted list' },
  ];

  function openWidgetLink() {
    links.sendUrl(content.url);
    onClose();
  }

  return (
    <>
      <SectionTitle title="Home screen widget" />
      <View className="gap-4">
        <ChoiceChips choices={listChoices} initialValue={listId} onChange={setListId} />
        <WidgetPreview content={content} onPress={openWidgetLink} />
      </View>
    </>
  );
}
