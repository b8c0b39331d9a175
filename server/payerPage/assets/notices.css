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
