* {
  box-sizing: border-box;
}

:where(body, h1, h2, h3, p, ul, dl, dd, fieldset, legend) {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

body {
  min-height: 100dvh;
  background:
    radial-gradient(
      70rem 30rem at 100% 0,
      color-mix(in srgb, var(--ai) 17%, transparent),
      transparent 70%
    ),
    radial-gradient(
      40rem 30rem at 0 30rem,
      color-mix(in srgb, var(--primary-fill) 7%, transparent),
      transparent 70%
    ),
    var(--background);
  color: var(--text);
  font:
    1rem/1.44 Geist,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

h1,
h2,
h3 {
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

h1 {
  font-size: clamp(1.75rem, 4vw, 2.25rem);
}

h2 {
  font-size: 1.375rem;
}

h3 {
  font-size: 1.1875rem;
}

strong {
  color: var(--text);
  font-weight: 500;
}

.overline {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 500;
  letter-spacing: 0.125em;
  text-transform: uppercase;
}

.secondary {
  color: var(--text-secondary);
}

.hint {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.centered {
  text-align: center;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
