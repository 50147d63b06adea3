import { format } from 'date-fns/format';
import { useStore } from 'zustand';
import { RowCard } from '../../src/components/Card';
import { Row } from '../../src/components/Row';
import { SectionTitle } from '../../src/components/SectionTitle';
import type { FakeLinks } from '../fakes/FakeLinks';
import type { FakeLocalNotifications } from '../fakes/FakeLocalNotifications';

interface NotificationsSectionProps {
  platform: { links: FakeLinks; localNotifications: FakeLocalNotifications };
  onClose: () => void;
}

/** Stands in for the phone's notification centre. */
export function NotificationsSection({ platform: { links, localNotifications }, onClose }: NotificationsSectionProps) {
  const notifications = useStore(localNotifications.notifications);
  return (
    <>
      <SectionTitle title="Notifications" />
      <RowCard>
        {notifications.length === 0 && <Row title="None yet" subtitle="They appear here once the app may send them." />}
        {notifications.map(({ id, title, body, url, scheduledDate }) => (
          <Row
            key={id}
            title={title}
            subtitle={scheduledDate ? `Scheduled for ${format(scheduledDate, 'd MMMM')}. ${body}` : body}
            onPress={() => {
              links.sendUrl(url);
              onClose();
            }}
          />
        ))}
      </RowCard>
    </>
  );
}
