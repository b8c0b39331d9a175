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

.intro,
.banner {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 8px;
  text-align: center;
  text-wrap: balance;
}
.intro p,
.hint,
.note {
  color: var(--textSoft);
}
.intro strong {
  display: block;
  color: var(--text);
  font-size: 1.0625rem;
}
.disc,
.well {
  display: grid;
  flex: none;
  place-items: center;
  background: var(--goldWash);
  color: var(--goldText);
}
.disc {
  width: 64px;
  height: 64px;
  margin-bottom: 4px;
  border-radius: 50%;
}
.disc svg {
  width: 34px;
  height: 34px;
}
.well {
  width: 36px;
  height: 36px;
  border-radius: 12px;
}
#rewards {
  scroll-margin: 12px;
}
.well svg {
  width: 20px;
}
.centred {
  text-align: center;
  text-wrap: balance;
}
.whole {
  display: inline-block;
}
.note {
  padding: 0 4px;
  font-size: 0.875rem;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--tint, var(--info-tint));
  color: var(--tone, var(--navy));
  font-size: 0.875rem;
}
.badge {
  padding: 3px 10px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 700;
}

.card {
  overflow: hidden;
  border-radius: 20px;
  background: var(--card);
}
.band {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 42px;
  padding: 8px 16px;
  background: var(--charcoal);
}
h2.band,
.band h1 {
  color: var(--gold);
  font-size: 0.75rem;
  letter-spacing: 0.3px;
  text-transform: uppercase;
}
.inside {
  padding: 16px;
}
.tight,
.panel {
  padding: 4px 16px;
}
.panel {
  border-radius: 16px;
  background: var(--white);
}
.money {
  color: var(--navy);
  font-size: min(1.875rem, 12vw);
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
}
.money.large {
  font-size: min(2.5rem, 14vw);
  letter-spacing: -0.5px;
}
.who {
  font-size: 1.0625rem;
}
.who bdi {
  font-weight: 700;
}
.who p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
}
.verified {
  display: flex;
  align-items: center;
  gap: 2px;
  color: var(--goldText);
  font-size: 0.75rem;
  font-weight: 700;
}
.verified svg {
  width: 16px;
  height: 16px;
}
blockquote {
  overflow: hidden;
  padding: 2px 0 2px 12px;
  border-left: 3px solid var(--gold);
  font-size: 1rem;
}
dl div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 16px;
  padding: 9px 0;
  font-size: 0.875rem;
}
dl div + div {
  border-top: 1px solid var(--rule);
}
.card dl div {
  border-color: var(--goldEdge);
}
.inside:not(.tight) dl {
  margin: -6px 0;
}
dt {
  color: var(--textSoft);
}
dd {
  margin-left: auto;
  font-weight: 700;
  text-align: right;
}
.total dd {
  color: var(--navy);
  font-size: 1.25rem;
}
summary {
  padding: 12px 0;
  color: var(--textSoft);
  font-size: 0.875rem;
  cursor: pointer;
}

.banner {
  padding: 24px 16px;
  border-radius: 20px;
  background: var(--tone);
  color: var(--white);
  font-size: 0.8125rem;
}
.banner h1,
.banner .disc {
  color: inherit;
}
.banner .disc {
  border: 2px solid;
  background: var(--glass);
}
.sum {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 14px 16px;
}
.sum small,
.who small {
  color: var(--textSoft);
}

.field {
  display: grid;
  gap: 6px;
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
.methods {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}
.methods button {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 54px;
  padding: 8px 12px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--white);
  text-align: left;
}
.methods .name {
  flex: 1;
  font-weight: 700;
}
.methods small {
  font-weight: 500;
}
.methods button > svg {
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
