.field {
  display: grid;
  gap: 6px;
}
.inside.fields {
  display: flex;
  flex-flow: row wrap;
  align-items: flex-start;
  gap: 10px;
  padding: 12px;
}
.fields > * {
  flex: 1 1 100%;
}
.fields .short {
  flex-basis: 8.5rem;
}
::placeholder {
  color: var(--textSoft);
  font-weight: 400;
  opacity: 0.85;
}
label {
  font-size: 0.8125rem;
  font-weight: 700;
}
input,
select {
  width: 100%;
  min-width: 0;
  min-height: 50px;
  padding: 8px 14px;
  border: 1px solid var(--fieldEdge);
  border-radius: 12px;
  background: var(--white);
  font-size: 1.0625rem;
  scroll-margin: 96px;
}
.field :focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
.field [aria-invalid] {
  border: 2px solid var(--error);
  outline-color: var(--error);
}
.code {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}
.fault {
  color: var(--error);
}

.button,
.link {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 48px;
  padding: 8px;
  font-weight: 700;
  text-align: center;
}
.button {
  min-height: 52px;
  border-radius: 14px;
  background: var(--navy);
  color: var(--white);
  font-size: 1rem;
  text-decoration: none;
}
.button.danger {
  background: var(--error);
}
.button.quiet {
  min-height: 48px;
  border: 1px solid var(--fieldEdge);
  background: none;
  color: var(--navy);
  font-size: 0.9375rem;
}
.button:disabled {
  background: var(--neutral-tint);
  color: var(--textSoft);
  cursor: default;
}
.link {
  color: var(--goldText);
  font-size: 0.875rem;
  text-decoration: underline;
  text-underline-offset: 3px;
}
.button.quiet.danger,
.link.danger {
  color: var(--error);
}
.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
[aria-busy]::before {
  content: '';
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}
@media (prefers-reduced-motion: no-preference) {
  [aria-busy]::before {
    animation: turn 0.9s linear infinite;
  }
}
@keyframes turn {
  to {
    transform: rotate(1turn);
  }
}

form > h2 {
  margin-top: 4px;
}
form > h3 {
  margin-bottom: -6px;
  color: var(--textSoft);
  font-size: 0.8125rem;
}
.methods {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}
.methods li > * {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 54px;
  padding: 8px 12px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--white);
  color: inherit;
  text-align: left;
  text-decoration: none;
}
.methods .name {
  flex: 1;
  font-weight: 700;
}
.methods small {
  font-weight: 500;
}
.methods b {
  display: block;
  color: var(--goldText);
}
.methods li > * > svg {
  width: 20px;
  color: var(--textSoft);
}
.methods :disabled {
  border-color: transparent;
  background: var(--neutral-tint);
  color: var(--textSoft);
  cursor: default;
}
.methods :disabled .well {
  background: var(--white);
  color: inherit;
}
