import { useSyncExternalStore, type ReactElement } from 'react';
import { PLACES, type PhoneState } from '../fakes/phone-state';
import type { PreviewServices } from './preview-services';

const CHOICES = [
  { name: 'place', label: 'Position and zone', values: Object.keys(PLACES) },
  {
    name: 'location',
    label: 'Location result',
    values: ['found', 'denied', 'blocked', 'servicesOff', 'timeout'],
  },
  {
    name: 'notifications',
    label: 'Notification permission',
    values: ['undetermined', 'granted', 'denied'],
  },
  { name: 'accuracy', label: 'Compass accuracy', values: ['high', 'low'] },
] satisfies { name: keyof PhoneState; label: string; values: string[] }[];

const SWITCHES = [
  { name: 'isActive', label: 'App in the foreground' },
  { name: 'hasCompass', label: 'Has a compass' },
  { name: 'isExactAlarmMissing', label: 'Exact alarms denied' },
  { name: 'isBatteryOptimized', label: 'Battery optimised' },
  { name: 'isAudioBroken', label: 'Audio fails' },
  { name: 'isDiskFull', label: 'Disk full' },
] as const;

export function ControlPanel({
  services: { phone, notifier },
}: {
  services: PreviewServices;
}): ReactElement {
  const state = useSyncExternalStore(phone.subscribe, phone.getState);
  return (
    <aside>
      <h2>Simulated phone</h2>
      <label>
        Clock (UTC)
        <input
          type="datetime-local"
          onChange={({ target }) =>
            phone.update({ now: target.value && `${target.value}Z` })
          }
        />
      </label>
      {CHOICES.map(({ name, label, values }) => (
        <label key={name}>
          {label}
          <select
            value={state[name]}
            onChange={({ target }) => phone.update({ [name]: target.value })}
          >
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Magnetic heading {state.heading}°
        <input
          type="range"
          max={359}
          value={state.heading}
          onChange={({ target }) =>
            phone.update({ heading: target.valueAsNumber })
          }
        />
      </label>
      {SWITCHES.map(({ name, label }) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={({ target }) => phone.update({ [name]: target.checked })}
          />
        </label>
      ))}
      <span>Vibrations: {state.hapticEffects.length}</span>
      <h2>Pending notifications ({state.pendingNotifications.length})</h2>
      <ul>
        {state.pendingNotifications.map(notification => (
          <li key={notification.id}>
            {new Date(notification.fireAt).toISOString().slice(0, 16)}Z{' '}
            {notification.title}
            <button onClick={() => notifier.tapNotification(notification)}>
              Tap
            </button>
          </li>
        ))}
      </ul>
    </aside>
  );
}
