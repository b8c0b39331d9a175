import { useSavedState } from '../savedState';
import { Button, Choice, Panel } from './controls';

const ON_OFF = [
  [true, 'On'],
  [false, 'Off'],
];
const NFC = [
  ['on', 'On'],
  ['off', 'Off'],
  ['none', 'None'],
];
const UNLOCK = [
  ['pass', 'Pass'],
  ['cancel', 'Cancel'],
  ['none', 'None'],
];
const ANSWERS = [
  ['granted', 'Allow'],
  ['denied', 'Deny'],
  ['blocked', 'Block'],
];
const PERMISSIONS = {
  phone: 'Phone',
  contacts: 'Contacts',
  storage: 'Storage',
};
const LANGUAGES = [
  ['en', 'English'],
  ['ko', '한국어'],
];
const WIDTHS = [
  [360, '360'],
  [412, '412'],
];
const TEXT_SIZES = [
  [1, '100%'],
  [2, '200%'],
];

function LinkForm({ phone }) {
  function open(event) {
    event.preventDefault();
    phone.openLink(new FormData(event.target).get('link').trim());
  }
  return (
    <form className="row" onSubmit={open}>
      <input
        name="link"
        type="url"
        required
        aria-label="Link"
        placeholder="transitcard://wallet"
      />
      <Button type="submit">Open link</Button>
    </form>
  );
}

export default function PhonePanel({ phone }) {
  const state = useSavedState(phone.saved);
  return (
    <Panel icon="cellphone-cog" title={`Phone ${phone.name} settings`}>
      <div className="choices">
        <Choice
          label="NFC"
          options={NFC}
          value={state.nfc}
          onChange={phone.setNfc}
        />
        <Choice
          label="Network"
          options={ON_OFF}
          value={state.network}
          onChange={phone.setNetwork}
        />
        <Choice
          label="Unlock to pay"
          options={UNLOCK}
          value={state.unlock}
          onChange={phone.setUnlock}
        />
        {Object.entries(PERMISSIONS).map(([name, label]) => (
          <Choice
            key={name}
            label={`${label} permission`}
            options={ANSWERS}
            value={state.permissions[name]}
            onChange={answer => phone.setPermission(name, answer)}
          />
        ))}
        <Choice
          label="Language"
          options={LANGUAGES}
          value={state.language}
          onChange={language => phone.reconfigure({ language })}
        />
        <Choice
          label="Screen width"
          options={WIDTHS}
          value={state.width}
          onChange={width => phone.saved.set({ width })}
        />
        <Choice
          label="Text size"
          options={TEXT_SIZES}
          value={state.textScale}
          onChange={textScale => phone.reconfigure({ textScale })}
        />
      </div>
      <div className="row ruled">
        <Button icon="restart" onClick={phone.restart}>
          Restart app
        </Button>
        <Button icon="close" onClick={phone.close}>
          Close app
        </Button>
        <Button icon="delete-outline" onClick={phone.reinstall}>
          Reinstall
        </Button>
        <Button icon="wallet-outline" onClick={phone.openShortcut}>
          Wallet shortcut
        </Button>
      </div>
      <LinkForm phone={phone} />
      <p className="hint">For a cold start, close the app first.</p>
    </Panel>
  );
}
