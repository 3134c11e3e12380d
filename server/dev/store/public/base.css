@font-face {
    font-family: Inter;
    font-weight: 100 900;
    font-display: swap;
    src: url('inter.woff2') format('woff2');
}

:root {
    color-scheme: light dark;
    --background: light-dark(#f2f2f7, #000000);
    --card: light-dark(#ffffff, #151518);
    --control: light-dark(#f2f2f7, #1f1f22);
    --foreground: light-dark(#000000, #ffffff);
    --inverse: light-dark(#ffffff, #000000);
    --muted: light-dark(#6c6c70, #9a9aa0);
    --border: light-dark(#e6e6eb, #28282a);
    --accent: light-dark(#c8361b, #ff8a5c);
    --success: light-dark(#2f7d4f, #62ba82);
    --destructive: light-dark(#ba1a1a, #fe4336);
}

* {
    box-sizing: border-box;
    margin: 0;
}

body {
    display: flex;
    flex-direction: column;
    gap: 16px;
    max-width: 480px;
    min-height: 100dvh;
    margin: auto;
    padding: 16px 16px max(16px, env(safe-area-inset-bottom));
    background: var(--background);
    color: var(--foreground);
    font:
        1.0625rem/1.4 Inter,
        system-ui,
        sans-serif;
}

header {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 44px;
    font-weight: 700;
}

main {
    flex: 1;
}

main,
form {
    display: flex;
    flex-direction: column;
    gap: 16px;
}

h1 {
    font-size: 1.75rem;
    font-weight: 800;
    letter-spacing: -0.02em;
    line-height: 1.2;
}

h2 {
    font-size: inherit;
    font-weight: 700;
}

:focus-visible {
    outline: 2px solid var(--foreground);
    outline-offset: 2px;
}

.badge {
    margin-left: auto;
    padding: 4px 12px;
    border-radius: 16px;
    background: var(--card);
    color: var(--accent);
    font-size: 0.8125rem;
    font-weight: 600;
}

.card {
    display: grid;
    gap: 12px;
    padding: 16px;
    border-radius: 16px;
    background: var(--card);
}

.secondary-text {
    color: var(--muted);
    font-size: 0.9375rem;
}

.message {
    display: grid;
    flex: 1;
    place-content: center;
    justify-items: center;
    gap: 12px;
    padding: 16px;
    text-align: center;
}

.button {
    display: grid;
    place-items: center;
    min-height: 54px;
    padding: 8px 16px;
    border: 0;
    border-radius: 18px;
    background: var(--card);
    color: var(--foreground);
    font: inherit;
    font-weight: 600;
    text-decoration: none;
    cursor: pointer;
}

.button:active {
    opacity: 0.7;
}

.button.primary {
    background: var(--foreground);
    color: var(--inverse);
}

.button.destructive {
    color: var(--destructive);
}
