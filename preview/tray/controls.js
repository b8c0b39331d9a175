import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { useId } from 'react';

export const Icon = ({ name }) => (
  <span
    className="icon"
    aria-hidden="true"
    data-glyph={String.fromCodePoint(glyphs[name])}
  />
);

export const Button = ({ icon, kind = 'plain', children, ...props }) => (
  <button type="button" className={`button ${kind}`} {...props}>
    {icon && <Icon name={icon} />}
    {children}
  </button>
);

/** The app's banded card. */
export function Panel({ icon, title, note, className = '', children }) {
  const id = useId();
  return (
    <section className={`panel ${className}`} aria-labelledby={id}>
      <div className="band">
        <Icon name={icon} />
        <h2 id={id}>{title}</h2>
        {note && <span className="band-note">{note}</span>}
      </div>
      <div className="panel-body">{children}</div>
    </section>
  );
}

/** One of a few values. `options` is a list of [value, label]. */
export function Choice({ label, options, value, onChange }) {
  const id = useId();
  return (
    <div className="choice" role="radiogroup" aria-labelledby={id}>
      <span id={id}>{label}</span>
      <div className="segments">
        {options.map(([option, text]) => (
          <label key={text}>
            <input
              type="radio"
              name={id}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {text}
          </label>
        ))}
      </div>
    </div>
  );
}

export const Problem = ({ children }) =>
  children && (
    <p className="problem" role="alert">
      {children}
    </p>
  );
