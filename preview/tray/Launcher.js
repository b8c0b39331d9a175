import { useSavedState } from '../savedState';
import { Icon } from './controls';

const AppIcon = ({ icon, label, onClick }) => (
  <button type="button" className="app-icon" onClick={onClick}>
    <span className="logo">
      <Icon name={icon} />
    </span>
    {label}
  </button>
);

/** The phone's home screen, seen while the app is not in front. */
export default function Launcher({ phone }) {
  const { isRunning, shortcutTitle } = useSavedState(phone.saved);
  return (
    <div className="launcher">
      <div className="app-icons">
        <AppIcon
          icon="contactless-payment"
          label="Open the app"
          onClick={phone.foreground}
        />
        {shortcutTitle && (
          <AppIcon
            icon="wallet-outline"
            label={shortcutTitle}
            onClick={phone.openShortcut}
          />
        )}
      </div>
      <p>
        {isRunning ? 'The app is in the background.' : 'The app is closed.'}
      </p>
    </div>
  );
}
