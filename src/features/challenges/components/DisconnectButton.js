import { useDisconnectMutation } from '../api';
import { ConfirmedAction } from './ConfirmedAction';

export function DisconnectButton({ onDisconnected }) {
  const disconnection = useDisconnectMutation();
  return (
    <ConfirmedAction
      textKey="challenges.disconnect"
      tone="danger"
      isPending={disconnection.isPending}
      onConfirm={() => disconnection.mutate(undefined, { onSuccess: onDisconnected })}
    />
  );
}
