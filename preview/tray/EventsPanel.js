import { useSavedState } from '../savedState';
import { Panel } from './controls';
import LinkedText from './LinkedText';
import { formatTime } from './time';

const EVENTS_SHOWN = 8;
const WORDS = {
  brightness: 'Set the brightness',
  copy: 'Copy',
  crashReport: 'Report an error',
  dial: 'Dial',
  openNfcSettings: 'Open NFC settings',
  openSettings: 'Open app settings',
  openUrl: 'Open in the browser',
  requestPermissions: 'Ask for permissions',
  share: 'Share',
  unlock: 'Ask for the unlock',
};

export default function EventsPanel({ phone }) {
  const { events } = useSavedState(phone.saved);
  return (
    <Panel icon="history" title="The app asked the phone to" className="events">
      {events.length === 0 && (
        <p className="hint">
          Nothing yet. Calls, shares, copies and brightness changes show here.
        </p>
      )}
      <ul className="entries">
        {events
          .slice(-EVENTS_SHOWN)
          .reverse()
          .map(({ type, value, at }) => (
            <li key={`${at} ${type} ${value}`}>
              <div className="entry-head">
                <b>{WORDS[type]}</b>
                <time dateTime={at}>{formatTime(at)}</time>
              </div>
              {value && <LinkedText text={value} phone={phone} />}
            </li>
          ))}
      </ul>
    </Panel>
  );
}
