import { useSyncExternalStore } from 'react';
import { useSavedState } from '../savedState';
import { workbench } from '../workbench';
import { Button, Icon } from './controls';
import Launcher from './Launcher';
import { formatTime } from './time';

const HEIGHT_AT_WIDTH = { 360: 780, 412: 892 };
// The case, the buttons under it and the page's margins.
const ROOM_AROUND_SCREEN = 92;

function onResize(listener) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

// Both phones stay mounted, so that each app keeps its place.
function RunningApp({ phone, isInHand }) {
  const { isRunning, inFront, launchCount, width } = useSavedState(phone.saved);
  return (
    isRunning && (
      <iframe
        key={launchCount}
        ref={phone.attach}
        title={`Phone ${phone.name}`}
        src="./app.html"
        width={width}
        height={HEIGHT_AT_WIDTH[width]}
        className={isInHand && inFront ? '' : 'behind'}
      />
    )
  );
}

const StatusBar = ({ state }) => (
  <div className="status-bar" aria-hidden="true">
    <span className="time" data-time={formatTime(Date.now())} />
    {state.isBright && <Icon name="brightness-7" />}
    {state.nfc === 'on' && <Icon name="nfc" />}
    <Icon name={state.network ? 'wifi' : 'airplane'} />
    <Icon name="battery" />
  </div>
);

export default function PhoneFrame({ phone }) {
  const state = useSavedState(phone.saved);
  const room = useSyncExternalStore(onResize, () => window.innerHeight);
  const height = HEIGHT_AT_WIDTH[state.width];
  const size = {
    '--width': `${state.width}px`,
    '--height': `${height}px`,
    '--scale': Math.min(1, (room - ROOM_AROUND_SCREEN) / height),
  };
  return (
    <section className="phone" style={size} aria-label="Phone">
      <div className={`card-behind ${state.tap ? 'held' : ''}`} />
      <div className="case">
        <div className="glass">
          <div className="screen" data-testid="phone-screen">
            {Object.values(workbench.phones).map(each => (
              <RunningApp
                key={each.name}
                phone={each}
                isInHand={each === phone}
              />
            ))}
            {!state.inFront && <Launcher phone={phone} />}
            <StatusBar state={state} />
            <div className="gesture-bar" />
          </div>
        </div>
      </div>
      <div className="phone-keys">
        <Button icon="chevron-left" onClick={phone.back}>
          Back
        </Button>
        <Button icon="circle-outline" onClick={phone.background}>
          Home screen
        </Button>
      </div>
    </section>
  );
}
