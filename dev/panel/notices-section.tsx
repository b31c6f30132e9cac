import { ListGroup, ListRow, SectionHeader } from '@/shared/components';

import { usePhone } from './panel-hooks';

const MAX_SHOWN_COUNT = 5;

export function NoticesSection({ onTapped }: { onTapped: () => void }) {
  const [{ shownNotices, scheduledNotices }, setPhone] = usePhone();
  const notices = [
    ...shownNotices.slice(-MAX_SHOWN_COUNT).map((notice) => ({ notice, time: 'Shown' })),
    ...scheduledNotices.map((notice) => ({ notice, time: new Date(notice.at).toLocaleString() })),
  ];
  if (notices.length === 0) return null;

  return (
    <>
      <SectionHeader title="Notifications" description="Tap one as you would in the shade." />
      <ListGroup>
        {notices.map(({ notice, time }, index) => (
          <ListRow
            key={index}
            title={notice.title}
            description={`${time}: ${notice.body}`}
            onPress={() => {
              onTapped();
              setPhone({ pendingTap: notice });
            }}
          />
        ))}
      </ListGroup>
    </>
  );
}
