import { colors } from '../../src/constants/colors';
import { useSavedState } from '../savedState';
import { workbench } from '../workbench';
import CardsPanel from './CardsPanel';
import { Choice, Icon } from './controls';
import EventsPanel from './EventsPanel';
import MessagesPanel from './MessagesPanel';
import PhoneFrame from './PhoneFrame';
import PhonePanel from './PhonePanel';
import SandboxPanel from './SandboxPanel';
import './page.css';
import './controls.css';
import './panels.css';
import './phone.css';

const palette = Object.fromEntries(
  Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
);

export default function Page() {
  const { inHand } = useSavedState(workbench.saved);
  const phone = workbench.phones[inHand];
  return (
    <main className="page" style={palette}>
      <PhoneFrame phone={phone} />
      <div className="tray">
        <div className="masthead">
          <span className="logo">
            <Icon name="contactless-payment" />
          </span>
          <div className="masthead-text">
            <h1>
              Transit Card Balance <span>preview</span>
            </h1>
            <p>
              The real app on a simulated phone. Press <b>Tap</b> to hold a card
              to it. No real money moves.
            </p>
          </div>
          <Choice
            label="In your hand"
            options={Object.keys(workbench.phones).map(name => [
              name,
              `Phone ${name}`,
            ])}
            value={inHand}
            onChange={workbench.pickUp}
          />
        </div>
        <div className="columns">
          <div className="column">
            <CardsPanel phone={phone} />
            <EventsPanel phone={phone} />
          </div>
          <div className="column">
            <MessagesPanel phone={phone} />
            <SandboxPanel phone={phone} />
            <PhonePanel phone={phone} />
          </div>
        </div>
      </div>
    </main>
  );
}
