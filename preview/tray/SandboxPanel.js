import { useState } from 'react';
import words from '../../core/text/en';
import { Button, Panel, Problem } from './controls';
import CopyButton from './CopyButton';
import { formatDateAndTime } from './time';
import { NO_SANDBOX, sandbox, useSandbox } from './useSandbox';

const JUMPS_IN_HOURS = [1, 24, 73];
const REFRESH_MS = 20000;

const inWords = code => code.toLowerCase().replaceAll('_', ' ');

function TestDetails({ samples }) {
  const [chosen, choose] = useState(0);
  const { method, details } = samples[chosen];
  return (
    <>
      <label className="field">
        Test payment
        <select value={chosen} onChange={({ target }) => choose(target.value)}>
          {samples.map((sample, index) => (
            <option key={index} value={index}>
              {words.methods[sample.method]}: {inWords(sample.outcome)}
            </option>
          ))}
        </select>
      </label>
      <dl className="details">
        {Object.entries(details).map(([field, value]) => {
          const label = words.fields[method]?.[field] ?? field;
          return (
            <div key={field}>
              <dt>{label}</dt>
              <dd>
                <CopyButton label={label} value={value} />
              </dd>
            </div>
          );
        })}
      </dl>
    </>
  );
}

function Clock({ now, onMoved }) {
  const [problem, setProblem] = useState(null);

  async function advance(hours) {
    try {
      await sandbox.post('clock', { advanceSeconds: hours * 3600 });
      setProblem(null);
      onMoved();
    } catch {
      setProblem(NO_SANDBOX);
    }
  }

  return (
    <div className="row ruled">
      <span className="field">
        Server clock <time dateTime={now}>{formatDateAndTime(now)} KST</time>
      </span>
      {JUMPS_IN_HOURS.map(hours => (
        <Button key={hours} onClick={() => advance(hours)}>
          +{hours} h
        </Button>
      ))}
      <Problem>{problem}</Problem>
    </div>
  );
}

export default function SandboxPanel() {
  const samples = useSandbox('test-details', REFRESH_MS);
  const clock = useSandbox('clock', REFRESH_MS);
  return (
    <Panel icon="flask-outline" title="Sandbox">
      <Problem>{samples.problem ?? clock.problem}</Problem>
      {samples.data && <TestDetails samples={samples.data} />}
      {clock.data && <Clock now={clock.data.now} onMoved={clock.refresh} />}
    </Panel>
  );
}
