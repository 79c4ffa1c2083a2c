import { createRoot } from 'react-dom/client';

import { AccountControls } from './AccountControls';
import { HealthControls } from './HealthControls';
import { MediaControls } from './MediaControls';
import { NetworkControls } from './NetworkControls';
import { PushControls } from './PushControls';
import { ReminderControls } from './ReminderControls';

const PANEL_STYLE = {
  position: 'fixed',
  top: 0,
  left: '50%',
  transform: 'translateX(-50%)',
  maxHeight: '90vh',
  overflow: 'auto',
  padding: '0 8px',
  borderRadius: '0 0 8px 8px',
  background: '#222',
  color: '#fff',
  font: '11px sans-serif',
};
const CONTROLS_STYLE = { display: 'grid', gap: 8, width: 260, padding: '8px 0', fontSize: 13 };

/** Adds the collapsed dev panel beside the app's own React root. */
export function mountDevPanel(props) {
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <details id="dev-panel" style={PANEL_STYLE}>
      <summary>Dev</summary>
      <div style={CONTROLS_STYLE}>
        <AccountControls {...props} />
        <NetworkControls {...props} />
        <PushControls {...props} />
        <ReminderControls {...props} />
        <MediaControls {...props} />
        <HealthControls {...props} />
      </div>
    </details>,
  );
}
