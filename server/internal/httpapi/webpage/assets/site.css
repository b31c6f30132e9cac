/* The values are the app's tokens, from shared/theme/tokens.ts. */
:root {
  --background: #faf7f2;
  --surface: #fffdf8;
  --surface-variant: #f5efe6;
  --outline: #e8dfd3;
  --text: #2c241c;
  --text-secondary: #6b5e52;
  --primary: #7a1f2b;
  --on-primary: #ffffff;
  --primary-container: #f5e8ea;
  --success: #1b6b3a;
  --success-container: #eaf5ee;
  --warning: #7a4b00;
  --warning-container: #fff1d6;
  --error: #9b1c1c;
  --error-container: #f8e8e8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0d10;
    --surface: #13161b;
    --surface-variant: #1a1e25;
    --outline: #2a2e35;
    --text: #e0e0e1;
    --text-secondary: #a1a2a4;
    --primary: #d28994;
    --on-primary: #13161b;
    --primary-container: #302229;
    --success: #7fd8a4;
    --success-container: #12241a;
    --warning: #e2ba70;
    --warning-container: #2b2011;
    --error: #e57b85;
    --error-container: #2c1417;
  }
}

@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('poppins-400.ttf') format('truetype');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('poppins-600.ttf') format('truetype');
}

* { box-sizing: border-box; margin: 0; }

body {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 20px 16px 8px;
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.55 Poppins, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main, .card, form { display: flex; flex-direction: column; gap: 12px; }
main { flex: 1; padding: 28px 0; }
footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 24px; }
footer a { padding: 14px 0; color: var(--text-secondary); font-size: 0.8125rem; }

h1, h2, strong, label, dt { font-weight: 600; }
h1 { font-size: 1.625rem; line-height: 1.3; }
h2 { font-size: 1rem; }
a { color: var(--primary); text-underline-offset: 3px; }
ul { display: grid; gap: 8px; padding-left: 20px; }
li::marker { color: var(--primary); }
dd { color: var(--text-secondary); }
dd + dt { margin-top: 12px; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

.brand { display: flex; align-items: center; gap: 12px; }
.brand p { display: grid; line-height: 1.35; }
.lead, .caption { color: var(--text-secondary); }
.caption { font-size: 0.8125rem; }
.centered { align-items: center; text-align: center; }

.card {
  padding: 20px 16px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--surface);
}

.notice { padding: 12px 16px; border-radius: 14px; background: var(--surface-variant); }
.notice.success { background: var(--success-container); color: var(--success); }
.notice.warning { background: var(--warning-container); color: var(--warning); }
.notice.error { background: var(--error-container); color: var(--error); }

.app-icon {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  border-radius: 22px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 2rem;
  font-weight: 600;
  object-fit: cover;
}

.steps { display: grid; gap: 16px; padding: 0; list-style: none; counter-reset: step; }
.steps > li { position: relative; min-height: 28px; padding: 2px 0 0 40px; counter-increment: step; }

.steps > li::before {
  position: absolute;
  top: 0;
  left: 0;
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 600;
  content: counter(step);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 54px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active { opacity: 0.8; }
.button.secondary { border-color: var(--outline); background: var(--surface-variant); color: var(--text); }
.button.destructive { background: var(--error); }

.field { display: grid; gap: 6px; }
.field label { font-size: 0.8125rem; }
.field-error { color: var(--error); font-size: 0.8125rem; }

.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--text-secondary);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

.field input::placeholder { color: var(--text-secondary); }
.field input[aria-invalid] { border-color: var(--error); }
