import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui';
import { useMeetingReplyMutation } from '@/lib/meetings/mutations';

const REPLIES = [
  { status: 'declined', icon: 'x', tone: 'muted', selectedTone: 'inverse' },
  { status: 'confirmed', icon: 'check', tone: 'primary', selectedTone: 'primary' },
];

export function MeetingReplyButtons({ meeting, size, onSaved }) {
  const { t } = useTranslation();
  const reply = useMeetingReplyMutation(meeting.id, { onSaved });

  function renderButton({ status, icon, tone, selectedTone }) {
    const isSelected = status === meeting.responseStatus;
    const unselectedTone = meeting.responseStatus === 'pending' ? tone : 'muted';
    const label = t(isSelected ? `meetings.status.${status}` : `meetings.reply.${status}`);
    return (
      <Button
        key={status}
        requiresConnection
        label={label}
        accessibilityLabel={`${label}: ${meeting.title}`}
        icon={isSelected ? icon : undefined}
        tone={isSelected ? selectedTone : unselectedTone}
        size={size}
        className="flex-1"
        onPress={() => reply.mutate(status)}
      />
    );
  }

  return <ButtonRow>{REPLIES.map(renderButton)}</ButtonRow>;
}
