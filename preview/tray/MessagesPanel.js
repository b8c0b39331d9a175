import { formatPhone } from '../../core/rules';
import { Panel, Problem } from './controls';
import CopyButton from './CopyButton';
import LinkedText from './LinkedText';
import { formatTime } from './time';
import { useSandbox } from './useSandbox';

const MESSAGES_SHOWN = 20;
const ONE_TIME_CODE = /(?<![\w/-])\d{6}(?![\w-])/;

function Message({ to, text, at, phone }) {
  const [code] = text.match(ONE_TIME_CODE) ?? [];
  return (
    <li>
      <div className="entry-head">
        <b>To {formatPhone(to)}</b>
        <time dateTime={at}>{formatTime(at)}</time>
      </div>
      <LinkedText text={text} phone={phone}>
        {code && <CopyButton label="code" value={code} />}
      </LinkedText>
    </li>
  );
}

export default function MessagesPanel({ phone }) {
  const { data: messages, problem } = useSandbox('messages', 1500);
  return (
    <Panel icon="message-text-outline" title="Text messages">
      <Problem>{problem}</Problem>
      {messages?.length === 0 && (
        <p className="hint">
          Sign in with any Korean mobile number, such as 010-5550-0001. Its code
          arrives here.
        </p>
      )}
      {messages?.length > 0 && (
        <ul className="entries inbox" tabIndex={0} aria-label="Newest first">
          {messages.slice(0, MESSAGES_SHOWN).map((message, index) => (
            <Message key={messages.length - index} {...message} phone={phone} />
          ))}
        </ul>
      )}
    </Panel>
  );
}
