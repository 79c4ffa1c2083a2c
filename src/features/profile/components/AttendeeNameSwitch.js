import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow } from '@/components/ui';
import { getFirstName } from '@/lib/locale/text';
import { useMembership } from '@/lib/session/hooks';

import {
  useAttendeePreferenceMutation,
  useAttendeePreferenceQuery,
} from '../attendeePreferenceApi';

/** A switch for the member, unless they attend nothing, and for each dependant with no sign-in. */
export function AttendeeNameSwitch() {
  const { t } = useTranslation();
  const { data: preference } = useAttendeePreferenceQuery();
  const mutation = useAttendeePreferenceMutation();
  const { isGuardianOnly } = useMembership();
  const dependants = preference?.dependants ?? [];
  if (!preference?.showsAttendees || (isGuardianOnly && dependants.length === 0)) return null;
  return (
    <RowGroup>
      {!isGuardianOnly && (
        <SwitchRow
          icon={preference.isNameHidden ? 'eye-off' : 'eye'}
          title={t('events.nameSwitch.title')}
          subtitle={t(
            preference.isNameHidden ? 'events.nameSwitch.hidden' : 'events.nameSwitch.shown',
          )}
          isOn={!preference.isNameHidden}
          onChange={(isOn) => mutation.mutate({ isNameHidden: !isOn })}
        />
      )}
      {dependants.map(({ membershipId, name, isNameHidden }) => (
        <SwitchRow
          key={membershipId}
          icon={isNameHidden ? 'eye-off' : 'eye'}
          title={t('events.nameSwitch.dependantTitle', { name: getFirstName(name) })}
          subtitle={t(
            isNameHidden ? 'events.nameSwitch.dependantHidden' : 'events.nameSwitch.dependantShown',
          )}
          isOn={!isNameHidden}
          onChange={(isOn) => mutation.mutate({ membershipId, isNameHidden: !isOn })}
        />
      ))}
    </RowGroup>
  );
}
