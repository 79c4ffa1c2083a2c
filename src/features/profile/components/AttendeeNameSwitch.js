import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow } from '@/components/ui';
import { useMembership } from '@/lib/session/hooks';

import {
  useAttendeePreferenceMutation,
  useAttendeePreferenceQuery,
} from '../attendeePreferenceApi';

/** Renders nothing in an organisation that shows no attendees, or for a member who attends nothing. */
export function AttendeeNameSwitch() {
  const { t } = useTranslation();
  const { data: preference } = useAttendeePreferenceQuery();
  const mutation = useAttendeePreferenceMutation();
  const { isGuardianOnly } = useMembership();
  if (!preference?.showsAttendees || isGuardianOnly) return null;
  return (
    <RowGroup>
      <SwitchRow
        icon={preference.isNameHidden ? 'eye-off' : 'eye'}
        title={t('events.nameSwitch.title')}
        subtitle={t(
          preference.isNameHidden ? 'events.nameSwitch.hidden' : 'events.nameSwitch.shown',
        )}
        isOn={!preference.isNameHidden}
        onChange={(isOn) => mutation.mutate({ isNameHidden: !isOn })}
      />
    </RowGroup>
  );
}
