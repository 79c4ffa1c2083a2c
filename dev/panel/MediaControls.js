export function MediaControls({ services: { mediaPicker } }) {
  const handleChange = (event) => mediaPicker.setCameraDenied(event.target.checked);
  return (
    <label>
      <input type="checkbox" onChange={handleChange} />
      Deny the camera
    </label>
  );
}
