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
.who strong {
  font-size: 1.125rem;
}
.who p {
  color: var(--textSoft);
  font-size: 0.875rem;
}
.due,
.chosen {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 10px;
  border-radius: 20px;
}
.due {
  padding: 12px 16px;
  background: var(--charcoal);
  color: var(--white);
  font-size: 0.8125rem;
}
.due p {
  flex: 1 1 8rem;
  display: grid;
}
.due b {
  color: var(--gold);
}
.due .money {
  color: inherit;
}
.chosen {
  padding: 6px 8px 6px 12px;
  border: 1px solid var(--line);
  background: var(--white);
}
.chosen h1 {
  flex: 1;
  font-size: 1rem;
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
