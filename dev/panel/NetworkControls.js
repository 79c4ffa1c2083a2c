export function NetworkControls({ services }) {
  return (
    <label>
      <input
        type="checkbox"
        onChange={({ target }) => services.networkMonitor.setConnected(!target.checked)}
      />
      Airplane mode
    </label>
  );
}
