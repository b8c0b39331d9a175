@import '../iconFont.css';

* {
  box-sizing: border-box;
}

body,
h1,
h2,
p,
ul,
dl,
dd {
  margin: 0;
  padding: 0;
  list-style: none;
}

.page {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 28px;
  min-height: 100vh;
  padding: 16px 24px 16px 36px;
  background: var(--page);
  color: var(--text);
  font: 500 13px/1.4 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif;
}

.tray {
  flex: 1;
  min-width: 300px;
  max-width: 1120px;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 14px;
  margin-bottom: 14px;
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--navy);
  color: var(--textSoftOnDark);
}

.masthead-text {
  flex: 1 1 240px;
}

h1 {
  color: var(--white);
  font-size: 18px;
}

h1 span,
.masthead b {
  color: var(--gold);
}

.logo {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: linear-gradient(135deg, var(--sand), var(--gold));
  color: var(--navy);
}

.logo .icon {
  font-size: 28px;
}

.columns {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 14px;
}

.column {
  display: flex;
  flex: 1 1 400px;
  flex-direction: column;
  gap: 14px;
  min-width: 0;
}

/* In one column, the panels that are worked come before the list of events. */
@media (max-width: 1240px) {
  .columns {
    flex-flow: column;
    align-items: stretch;
  }

  .column {
    display: contents;
  }

  .events {
    order: 1;
  }
}

@media (max-width: 760px) {
  .page {
    flex-direction: column;
    align-items: center;
    justify-content: flex-start;
    padding: 8px;
  }

  .page .phone {
    position: relative;
    top: 0;
  }
}
