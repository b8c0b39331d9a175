import { Button, Icon } from './controls';

/** Text, with ways to follow the first link in it that leads to the sandbox. */
export default function LinkedText({ text, phone, children }) {
  const link = text
    .split(/\s/)
    .find(word => word.startsWith(`${window.location.origin}/`));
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
