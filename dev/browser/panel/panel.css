@import '../fonts.css';
@import './controls.css';

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    14px/1.35 Roboto,
    system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: center;
  gap: 16px 40px;
  min-height: 100vh;
  padding: 16px;
}

h1,
h2,
.mail strong {
  font-family: Comfortaa-Bold, sans-serif;
  font-weight: normal;
}

h1 {
  font-size: 22px;
}

h2 {
  font-size: 15px;
}

small {
  display: block;
  color: var(--inkSoft);
  font-size: 13px;

  &[role='alert'] {
    color: var(--caution);
  }
}

.stand {
  contain: strict;
}

.phone {
  position: relative;
  border-radius: 54px;
  background: light-dark(var(--ink), var(--divider));
  transform-origin: top left;

  iframe {
    display: block;
    border: 0;
    border-radius: 44px;
    background: var(--page);
  }

  /* The camera cut-out and the home bar. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    left: calc(50% - 60px);
    width: 120px;
    border-radius: 16px;
    pointer-events: none;
  }

  &::before {
    top: 20px;
    height: 30px;
    background: inherit;
  }

  &::after {
    bottom: 18px;
    height: 5px;
    background: var(--outline);
  }
}

.panel {
  display: grid;
  flex: 1 1 320px;
  gap: 12px;
  max-width: 692px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

ol {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(190px, 1fr));
  gap: 8px 16px;
  margin-top: 6px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--brandWash);
}

li {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 13px;
  counter-increment: step;

  &::before {
    content: counter(step);
    flex: 0 0 24px;
    border-radius: 50%;
    background: var(--brand);
    color: var(--onBrand);
    font-weight: 700;
    line-height: 24px;
    text-align: center;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(310px, 1fr));
  gap: 12px;

  > div {
    display: grid;
    grid-template-rows: auto 1fr;
    gap: 12px;
  }
}

section,
form {
  display: flex;
  flex-direction: column;
  gap: 7px;
}

section {
  padding: 12px 14px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--surface);
}

.mail {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  min-height: 62px;
  padding: 6px 12px;
  border: 1px dashed var(--outline);
  border-radius: 10px;
  overflow-wrap: anywhere;

  strong {
    font-size: 22px;
    letter-spacing: 3px;
  }
}

.cues {
  flex: 1 1 120px;
  overflow-y: auto;
  contain: size;

  p {
    display: grid;
    grid-template-columns: 80px 1fr;
    padding: 4px 0;
    border-top: 1px solid var(--divider);
    font-size: 13px;
    overflow-wrap: anywhere;
  }

  b {
    color: var(--brandDeep);
    text-transform: capitalize;
  }
}
