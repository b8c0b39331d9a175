.icon::before {
  content: attr(data-glyph);
}

.icon {
  font: normal 400 16px/1 MaterialDesignIcons;
}

:focus-visible,
label:has(> input:focus-visible) {
  outline: 2px solid var(--goldText);
  outline-offset: 1px;
}

.button,
select,
input:is([type='url'], [type='tel']) {
  height: 30px;
  padding: 0 10px;
  border: 1px solid var(--fieldEdge);
  border-radius: 10px;
  background: var(--white);
  color: var(--navy);
  font: inherit;
}

select,
input:is([type='url'], [type='tel']) {
  flex: 1;
  min-width: 0;
}

.button {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 5px;
  border-color: var(--line);
  font-size: 12px;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.button:hover {
  border-color: var(--fieldEdge);
}

.button:active {
  transform: scale(0.96);
}

.button.strong {
  border-color: var(--navy);
  background: var(--navy);
  color: var(--gold);
}

.button:disabled {
  opacity: 0.4;
  pointer-events: none;
}

/* The real control lies invisibly over its label. */
.button input,
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.choice > span,
.field,
.hint,
dt {
  color: var(--textSoft);
  font-size: 12px;
}

.segments {
  display: flex;
  margin-top: 2px;
  padding: 2px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--white);
  color: var(--text);
}

.segments label {
  position: relative;
  flex: 1;
  padding: 0 6px;
  border-radius: 8px;
  font-size: 12px;
  font-weight: 700;
  line-height: 24px;
  text-align: center;
  white-space: nowrap;
}

.segments label:has(:checked) {
  background: var(--gold);
  color: var(--navy);
}

.masthead .choice {
  display: flex;
  align-items: center;
  gap: 10px;
}

.masthead .choice > span {
  color: inherit;
}

.masthead .segments {
  margin: 0;
  border-color: var(--goldEdge);
  background: var(--glass);
  color: var(--white);
}

.masthead .segments label {
  padding: 2px 12px;
}

.field {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
}

.field time {
  color: var(--text);
  font-weight: 700;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.row:empty {
  display: none;
}

.ruled {
  padding-top: 10px;
  border-top: 1px solid var(--line);
}

.problem {
  width: 100%;
  padding: 6px 10px;
  border-left: 4px solid var(--error);
  border-radius: 8px;
  background: var(--white);
  color: var(--error);
  overflow-wrap: anywhere;
}
