import { Button, Icon } from './controls';

/** Text, with ways to follow the link at its end. */
export default function LinkedText({ text, phone, children }) {
  const link = text.match(/https?:\/\/\S+/g)?.at(-1);
  return (
    <>
      <p className="entry-text">{text}</p>
      <div className="row">
        {children}
        {link && (
          <>
            <Button icon="cellphone" onClick={() => phone.openLink(link)}>
              Open on phone {phone.name}
            </Button>
            <a
              className="button plain"
              href={link}
              target="_blank"
              rel="noreferrer"
            >
              <Icon name="open-in-new" />
              Open in a new tab
            </a>
          </>
        )}
      </div>
    </>
  );
}
