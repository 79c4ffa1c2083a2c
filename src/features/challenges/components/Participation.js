import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { hasStarted } from '../days';
import { useHealthStatus } from '../healthApi';
import { planSync } from '../healthSync';
import { DailyLog } from './DailyLog';
import { EntrySheet } from './EntrySheet';
import { LeaderboardSection } from './Leaderboard';
import { SyncControls } from './SyncControls';
import { TotalCard } from './TotalCard';

/** The part of the detail that only a participant sees. */
export function Participation({ challenge, now }) {
  const { t } = useTranslation();
  const healthStatus = useHealthStatus();
  const [entrySheet, setEntrySheet] = useState({ isOpen: false });
  const actions = hasStarted(challenge, now) ? challenge.permittedActions : [];
  const canSync =
    actions.includes('sync') &&
    planSync(challenge, now).days.length > 0 &&
    ['available', 'not_installed'].includes(healthStatus);
  return (
    <>
      <TotalCard challenge={challenge} now={now} />
      {canSync && (
        <SyncControls challenge={challenge} now={now} isInstalled={healthStatus === 'available'} />
      )}
      {actions.includes('log') && (
        <Button
          label={t('challenges.log.add')}
          icon="plus"
          tone={canSync ? 'soft' : 'primary'}
          requiresConnection
          onPress={() => setEntrySheet({ isOpen: true })}
        />
      )}
      <LeaderboardSection challenge={challenge} />
      <DailyLog
        challenge={challenge}
        now={now}
        onEdit={(entry) => setEntrySheet({ isOpen: true, entry })}
      />
      <EntrySheet
        challenge={challenge}
        now={now}
        entry={entrySheet.entry}
        isOpen={entrySheet.isOpen}
        onClose={() => setEntrySheet({ ...entrySheet, isOpen: false })}
      />
    </>
  );
}
