import { useSavedState } from '../savedState';
import { workbench } from '../workbench';

const LAST_COMMAND_OFFERED = 60;

const PULLS = {
  'Hold the card still': null,
  'Pull it away just before the write': { leaveBefore: 'write' },
  'Pull it away just after the write': { leaveAfter: 'write' },
  ...Object.fromEntries(
    Array.from({ length: LAST_COMMAND_OFFERED }, (_, index) => [
      `Pull it away at command ${index + 1}`,
      { leaveBefore: index + 1 },
    ]),
  ),
};

export default function PullAway() {
  const { pull } = useSavedState(workbench.saved);
  return (
    <div className="row ruled">
      <label className="field">
        Next tap
        <select
          value={Object.keys(PULLS).find(label => PULLS[label] === pull)}
          onChange={({ target }) =>
            workbench.saved.set({ pull: PULLS[target.value] })
          }
        >
          {Object.keys(PULLS).map(label => (
            <option key={label}>{label}</option>
          ))}
        </select>
      </label>
    </div>
  );
}
