.panel {
  overflow: hidden;
  border-radius: 18px;
  background: var(--card);
  transition: box-shadow 0.2s;
}

.panel.wanted {
  box-shadow: 0 0 0 3px var(--gold);
}

.band {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 36px;
  padding: 0 14px;
  background: var(--charcoal);
  color: var(--gold);
}

h2 {
  flex: 1;
  font-size: 12px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.band-note {
  padding: 2px 10px;
  border-radius: 8px;
  background: var(--gold);
  color: var(--navy);
  font-size: 12px;
  font-weight: 700;
}

.panel-body {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 12px;
}

.panel-body > ul:empty,
.details:empty {
  display: none;
}

.card-rows,
.entries {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

/* Leaves the controls under the list in view on a laptop. */
.card-rows {
  max-height: max(246px, 100vh - 310px);
  overflow-y: auto;
  scrollbar-color: var(--gold) transparent;
  scrollbar-width: thin;
}

.card-rows li,
.entries li {
  padding: 5px 8px;
  border-radius: 12px;
  background: var(--white);
}

.card-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.card-face {
  width: 40px;
  height: 26px;
  margin-right: 2px;
  border-radius: 5px;
  background: linear-gradient(var(--accent), var(--accent)) 5px 9px / 8px 6px
      no-repeat,
    linear-gradient(135deg, var(--from), var(--to));
}

.card-name {
  flex: 1 1 90px;
  min-width: 0;
  line-height: 1.25;
}

.card-name > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.card-name span,
.entry-head time {
  color: var(--textSoft);
  font-size: 12px;
}

.card-balance {
  margin-right: 4px;
  font-variant-numeric: tabular-nums;
}

.entries li {
  display: grid;
  gap: 4px;
  padding: 8px 10px;
}

.entry-head {
  display: flex;
  justify-content: space-between;
}

.entry-text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.inbox {
  max-height: 168px;
  overflow-y: auto;
}

.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
  gap: 8px;
}

.details {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 14px;
}
