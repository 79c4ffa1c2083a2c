const WALK_VALUES = { steps: 2600, distance_m: 2000, active_minutes: 25 };

export function HealthControls({ services: { healthSource } }) {
  const setState = (changes) => Object.assign(healthSource.state, changes);

  function recordWalk() {
    for (const [metric, value] of Object.entries(WALK_VALUES)) {
      healthSource.addSample(metric, value);
    }
  }

  return (
    <fieldset>
      <legend>Health Connect</legend>
      <select
        aria-label="Health Connect status"
        onChange={({ target }) => setState({ status: target.value })}
      >
        <option value="available">Installed</option>
        <option value="not_installed">Not installed</option>
        <option value="unsupported">Unsupported (iPhone)</option>
      </select>
      <label style={{ display: 'block' }}>
        <input
          type="checkbox"
          onChange={({ target }) => setState({ isPermissionDenied: target.checked })}
        />
        Deny health permission
      </label>
      <button onClick={recordWalk}>Record a 2 km walk</button>
    </fieldset>
  );
}
