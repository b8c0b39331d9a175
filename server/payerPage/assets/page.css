/* The app's colours, under the app's names. A test keeps the two equal. */
:root {
  --page: #faf3e1;
  --card: #f7ebca;
  --white: #ffffff;
  --navy: #1a1a2e;
  --charcoal: #2e2e2e;
  --gold: #d4b06a;
  --text: #222222;
  --textSoft: #5f5d5b;
  --goldText: #7a6020;
  --success: #166534;
  --error: #b91c1c;
  --pending: #92400e;
  --line: rgba(245, 158, 11, 0.3);
  --rule: #e5e7eb;
  --fieldEdge: #8a7440;
  --goldEdge: rgba(212, 176, 106, 0.35);
  --goldWash: rgba(212, 176, 106, 0.16);
  --glass: rgba(255, 255, 255, 0.07);
  --neutral-tint: #eeece8;
  --info-tint: #e9e9f0;
  --success-tint: #e3f1e6;
  --pending-tint: #fde9cf;
  --error-tint: #fce8e6;
  color-scheme: only light;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font: 500 0.9375rem/1.5 system-ui, sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
button,
input,
select {
  font: inherit;
  color: inherit;
}
button {
  border: 0;
  background: none;
  cursor: pointer;
}
svg {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
h1 {
  color: var(--navy);
  font-size: 1.375rem;
  line-height: 1.3;
}
h2 {
  font-size: 1rem;
}
small,
.hint,
.fault {
  font-size: 0.8125rem;
}
small {
  display: block;
}
:focus-visible {
  outline: 3px solid var(--navy);
  outline-offset: 2px;
}
a:active,
button:enabled:active {
  opacity: 0.75;
}

.success {
  --tone: var(--success);
  --tint: var(--success-tint);
}
.pending {
  --tone: var(--pending);
  --tint: var(--pending-tint);
}
.error {
  --tone: var(--error);
  --tint: var(--error-tint);
}
.neutral {
  --tone: var(--textSoft);
  --tint: var(--neutral-tint);
}

header {
  border-radius: 0 0 20px 20px;
  background: var(--navy);
  color: var(--white);
}
header :focus-visible {
  outline-color: var(--gold);
  outline-offset: -3px;
}
.bar,
main,
footer {
  max-width: 480px;
  margin: auto;
  padding: 8px 16px;
}
.bar {
  display: flex;
  align-items: center;
  gap: 8px;
}
.bar p {
  flex: 1;
  font-size: 1.0625rem;
  font-weight: 700;
  line-height: 1.3;
}
.bar small {
  color: var(--gold);
  font-size: 0.75rem;
}
.bar a {
  display: grid;
  place-items: center;
  min-width: 48px;
  min-height: 48px;
  text-decoration: none;
}
.back {
  margin-left: -6px;
  color: var(--navy);
}
.back svg {
  width: 36px;
  height: 36px;
  padding: 7px;
  border-radius: 50%;
  background: var(--white);
  stroke-width: 2.4;
}
.language span {
  padding: 6px 14px;
  border: 1px solid var(--goldEdge);
  border-radius: 99px;
  color: var(--white);
  font-size: 0.8125rem;
}
main,
form,
.inside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
main {
  padding-top: 12px;
}
footer {
  margin-top: 12px;
  padding-bottom: 24px;
  border-top: 1px solid var(--goldEdge);
  color: var(--textSoft);
  font-size: 0.8125rem;
}
.account,
.links {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 8px;
}
.sandbox {
  justify-self: center;
  padding: 3px 12px;
  border-radius: 12px;
  background: var(--pending-tint);
  color: var(--pending);
  font-size: 0.75rem;
}
