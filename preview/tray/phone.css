.phone {
  position: sticky;
  top: 16px;
  flex: none;
}

.case {
  position: relative;
  padding: 9px;
  border-radius: 36px;
  background: var(--nearBlack);
  box-shadow: 0 14px 30px -14px var(--scrim), inset 0 0 0 2px var(--charcoal);
}

/* The screen keeps its true size and is drawn smaller in a short window. */
.glass {
  width: calc(var(--width) * var(--scale));
  height: calc(var(--height) * var(--scale));
  overflow: clip;
  border-radius: 27px;
}

.screen {
  position: relative;
  width: var(--width);
  height: var(--height);
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.screen > * {
  position: absolute;
}

.screen iframe {
  border: 0;
  background: var(--page);
}

.screen iframe.behind {
  visibility: hidden;
}

/* Light over the app's dark headers and dark over its cream pages. */
.status-bar,
.gesture-bar {
  color: var(--white);
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 4px;
  height: 28px;
  padding: 2px 22px 0;
}

.status-bar .time {
  flex: 1;
  font-weight: 700;
}

.status-bar .time::before {
  content: attr(data-time);
}

.gesture-bar {
  inset: auto 35% 6px;
  height: 4px;
  border-radius: 2px;
  background: var(--textSoftOnDark);
}

.card-behind {
  position: absolute;
  top: 16%;
  right: 0;
  width: 180px;
  height: 114px;
  border-radius: 10px;
  background: linear-gradient(135deg, var(--sand), var(--gold));
  opacity: 0;
  transition: 0.25s;
}

.card-behind.held {
  opacity: 1;
  transform: translateX(20px) rotate(-6deg);
}

.phone-keys {
  display: flex;
  justify-content: center;
  gap: 8px;
  margin-top: 10px;
}

.launcher {
  inset: 0;
  display: grid;
  place-content: center;
  gap: 24px;
  background: var(--navy);
  color: var(--textSoftOnDark);
  font-size: 14px;
  text-align: center;
}

.app-icons {
  display: flex;
  justify-content: center;
  gap: 24px;
}

.app-icon {
  display: grid;
  justify-items: center;
  gap: 8px;
  border: 0;
  background: none;
  color: var(--white);
  font: inherit;
  cursor: pointer;
}

.app-icon .logo {
  width: 60px;
  height: 60px;
  border-radius: 18px;
}
