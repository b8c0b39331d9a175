import { useState } from 'react';
import { formatWon } from '../../core/rules';
import { Button, Panel, Problem } from './controls';
import TestDetails from './TestDetails';
import { formatDateAndTime } from './time';
import { describeFailure, sandbox, useSandbox } from './useSandbox';

const JUMPS_IN_HOURS = [1, 24, 73];
const REWARD = 3000;
const NO_ACCOUNT = 'No account has that number. Sign in with it first.';
const REFRESH_MS = 20000;

// The app asks the server for news when it comes to the front.
function letAppCatchUp(phone) {
  if (phone.state.inFront) {
    phone.background();
    phone.foreground();
  }
}

export default function SandboxPanel({ phone }) {
  const samples = useSandbox('test-details', REFRESH_MS);
  const clock = useSandbox('clock', REFRESH_MS);
  const [outcome, setOutcome] = useState({});

  const post = (path, body, done) =>
    sandbox.post(path, body).then(
      () => {
        setOutcome({ done });
        letAppCatchUp(phone);
      },
      error =>
        setOutcome({
          problem: error.status === 404 ? NO_ACCOUNT : describeFailure(error),
        }),
    );

  const advance = hours =>
    post('clock', { advanceSeconds: hours * 3600 }).then(clock.refresh);

  function giveReward(event) {
    event.preventDefault();
    const number = new FormData(event.target).get('phone');
    post(
      'rewards',
      { phone: number, amount: REWARD },
      `${number} has ${formatWon(REWARD)} more reward cash.`,
    );
  }

  return (
    <Panel icon="flask-outline" title="Sandbox">
      {samples.data && <TestDetails samples={samples.data} />}
      {clock.data && (
        <>
          <div className="row ruled">
            <span className="field">
              Server clock
              <time dateTime={clock.data.now}>
                {formatDateAndTime(clock.data.now)} KST
              </time>
            </span>
            {JUMPS_IN_HOURS.map(hours => (
              <Button key={hours} onClick={() => advance(hours)}>
                +{hours} h
              </Button>
            ))}
          </div>
          <form className="row" onSubmit={giveReward}>
            <label className="field">
              Reward cash for
              <input
                name="phone"
                type="tel"
                required
                placeholder="a signed-in number"
              />
            </label>
            <Button type="submit">Give {formatWon(REWARD)}</Button>
          </form>
        </>
      )}
      {outcome.done && (
        <p className="hint" role="status">
          {outcome.done}
        </p>
      )}
      <Problem>{outcome.problem ?? samples.problem ?? clock.problem}</Problem>
    </Panel>
  );
}
