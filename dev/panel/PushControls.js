import { permissionStore } from '@/lib/device/notificationPermission';
import { listActiveMemberships } from '@/lib/session/selectors';
import { useStore } from 'zustand';

import { buildPush } from '../fixtures/notifications';

const PERMISSION_STATUSES = ['granted', 'undetermined', 'denied'];

/** Sets the permission, and replays an organisation's newest bell entry as a push or a tap. */
export function PushControls({ services, session }) {
  const { pushGateway, generateUuid } = services;
  const { account } = useStore(session.store);
  const { status } = useStore(permissionStore);

  function setPermissionStatus(nextStatus) {
    pushGateway.setPermissionStatus(nextStatus);
    permissionStore.setState({ status: nextStatus });
  }

  async function emitNewestEntry(membership, emit) {
    const { results } = await session.createTenantApi(membership.tenantId).get('/notifications');
    // The app drops a push whose id it has seen.
    emit(buildPush(membership, { ...results[0], id: generateUuid() }));
  }

  return (
    <>
      <label>
        Notification permission{' '}
        <select value={status ?? ''} onChange={({ target }) => setPermissionStatus(target.value)}>
          {PERMISSION_STATUSES.map((value) => (
            <option key={value}>{value}</option>
          ))}
        </select>
      </label>
      {listActiveMemberships(account).map((membership) => (
        <div key={membership.id}>
          <button onClick={() => emitNewestEntry(membership, pushGateway.emitPush)}>
            Push from {membership.tenant.name.split(' ')[0]}
          </button>{' '}
          <button onClick={() => emitNewestEntry(membership, pushGateway.emitTap)}>Tap it</button>
        </div>
      ))}
    </>
  );
}
