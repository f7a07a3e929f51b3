import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { DevSettings, DevSettingsStore } from '../fakes/devSettings';
import { lastOpenedUrlStore } from './browserServices';

const SWITCHES: [keyof DevSettings, string][] = [
  ['isOffline', 'Flight mode'],
  ['isCameraDenied', 'Camera denied'],
  ['isCardDeclined', 'Decline cards'],
];

export default function DevControls({ settings }: { settings: DevSettingsStore }): ReactElement {
  const values = useStore(settings);
  const lastOpenedUrl = useStore(lastOpenedUrlStore);
  return (
    <aside className="dev-controls">
      <h2>Dev controls</h2>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={values[name]}
            onChange={event => settings.setState({ [name]: event.target.checked })}
          />
          {label}
        </label>
      ))}
      <span>Reload the page to restart the app.</span>
      {lastOpenedUrl && (
        <span>
          A phone would open <code data-testid="opened-url">{lastOpenedUrl}</code>
        </span>
      )}
    </aside>
  );
}
