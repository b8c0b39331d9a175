import { useState } from 'react';
import { formatWon } from '../../core/rules';
import { cardColors } from '../../src/constants/colors';
import { useSavedState } from '../savedState';
import { workbench } from '../workbench';
import { Button, Icon, Panel, Problem } from './controls';
import PullAway from './PullAway';

const IMAGE_LIMIT_BYTES = 1024 * 1024;
const { cards } = workbench;

function describeField({ nfc, isScanning, tap }) {
  if (nfc !== 'on') {
    return nfc === 'off' ? 'NFC is off' : 'This phone has no NFC';
  }
  if (tap) {
    return 'A card is on the phone';
  }
  return isScanning ? 'The phone is waiting for a card' : '';
}

function CardRow({ id, canTap }) {
  const { name, note, number, type, balance } = cards.describe(id);
  const { from, to, accent } = cardColors[type] ?? cardColors.OTHER;
  const face = { '--from': from, '--to': to, '--accent': accent };
  const [problem, setProblem] = useState(null);

  function ride() {
    try {
      cards.ride(id);
      setProblem(null);
    } catch (error) {
      setProblem(error.message);
    }
  }

  return (
    <li className="card-row" aria-label={`${name} ${note ?? ''}`.trim()}>
      <span className="card-face" style={face} />
      <div className="card-name">
        <b>{name}</b>
        <span>
          {[number && `•• ${number.slice(-4)}`, note]
            .filter(Boolean)
            .join(' · ')}
        </span>
      </div>
      <b className="card-balance">
        {balance === null ? '–' : formatWon(balance)}
      </b>
      <Button disabled={!number} onClick={ride}>
        Take a ride
      </Button>
      <Button
        kind="strong"
        icon="contactless-payment"
        disabled={!canTap}
        onClick={() => workbench.tap(id)}
      >
        Tap
      </Button>
      <Problem>{problem}</Problem>
    </li>
  );
}

function LastTap() {
  const { lastTap } = useSavedState(workbench.saved);
  const count = lastTap?.commands.length;
  return (
    <span className="hint" role="status">
      {count === 0 && 'The app did not read the card on that screen.'}
      {count > 0 && `Commands in the last tap: ${count}`}
    </span>
  );
}

function ImagePicker() {
  const [problem, setProblem] = useState(null);

  async function load({ target }) {
    const [file] = target.files;
    try {
      if (file.size > IMAGE_LIMIT_BYTES) {
        throw new Error('It is over 1 MB, far more than a card holds.');
      }
      cards.addImage(await file.text(), file.name);
      setProblem(null);
    } catch (error) {
      setProblem(`${file.name} was not loaded. ${error.message}`);
    }
    // The same file can then be chosen again once it is mended.
    target.value = '';
  }

  return (
    <>
      <div className="row">
        <label className="button plain">
          <Icon name="file-upload-outline" />
          Load a card image
          <input type="file" accept=".json,application/json" onChange={load} />
        </label>
        <LastTap />
      </div>
      <Problem>{problem}</Problem>
    </>
  );
}

export default function CardsPanel({ phone }) {
  const { ids } = useSavedState(cards.saved);
  const state = useSavedState(phone.saved);
  return (
    <Panel
      icon="credit-card-multiple-outline"
      title="Cards"
      note={describeField(state)}
      className={state.isScanning ? 'wanted' : ''}
    >
      <ul className="card-rows">
        {ids.map(id => (
          <CardRow key={id} id={id} canTap={state.nfc === 'on'} />
        ))}
      </ul>
      <PullAway />
      <ImagePicker />
    </Panel>
  );
}
