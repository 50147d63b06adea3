import { addDays } from 'date-fns/addDays';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../src/components/Chip';
import { SectionTitle } from '../../src/components/SectionTitle';
import type { PushMessage } from '../../src/platform/notifications';
import type { FakePushGateway } from '../fakes/FakePushGateway';
import type { FakeWidgetPublisher } from '../fakes/FakeWidgetPublisher';

interface PushSectionProps {
  platform: { pushGateway: FakePushGateway; widgetPublisher: FakeWidgetPublisher };
  onClose: () => void;
}

export function PushSection({ platform: { pushGateway, widgetPublisher }, onClose }: PushSectionProps) {
  const listId = useStore(widgetPublisher.snapshot, snapshot => snapshot?.lists[0]?.id);

  function sendMessage(message: PushMessage) {
    pushGateway.sendMessage(message);
    onClose();
  }

  return (
    <>
      <SectionTitle title="Push events" />
      <View className="flex-row flex-wrap gap-2">
        {listId && (
          <Chip
            label="Push: item needs your OK"
            onPress={() => sendMessage({ type: 'itemPending', listId, itemText: 'peanut butter' })}
          />
        )}
        <Chip
          label="Push: trial ending"
          onPress={() => sendMessage({ type: 'trialEnding', trialEndsAt: addDays(new Date(), 2).toISOString() })}
        />
      </View>
    </>
  );
}
