:root {
  color-scheme: light dark;
  --accent: light-dark(hsl(var(--hue) 70% 36%), hsl(var(--hue) 85% 78%));
  --tint: light-dark(hsl(var(--hue) 70% 96%), hsl(var(--hue) 25% 16%));
  --muted: light-dark(#5b6472, #a3abb8);
}

body {
  max-width: 680px;
  margin: 0 auto;
  padding: 0 22px 32px;
  background: light-dark(#fff, #121317);
  color: light-dark(#1c2330, #e9ebef);
  font: 16px/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

body > header {
  display: flex;
  justify-content: space-between;
  padding: 16px 0;
  color: var(--accent);
}
h1 {
  margin: 8px 0 16px;
  font-size: 27px;
  line-height: 1.2;
}
h2 {
  margin: 28px 0 8px;
  font-size: 19px;
}
article p,
article li {
  font: 18px/1.6 Georgia, serif;
}
a {
  color: var(--accent);
}
footer,
dt,
small {
  color: var(--muted);
  font-size: 14px;
}
footer {
  margin-top: 28px;
}
dd {
  margin: 0 0 16px;
  font-weight: 600;
}
audio,
table {
  width: 100%;
}
td {
  padding: 10px 0;
  border-bottom: 1px solid var(--tint);
}
td:last-child {
  text-align: end;
  font-weight: 700;
}
aside,
form,
label {
  display: grid;
  gap: 8px;
}

aside a,
button,
input,
select,
textarea {
  padding: 12px 14px;
  border: 0;
  border-radius: 12px;
  background: var(--tint);
  font: inherit;
  text-align: start;
  text-decoration: none;
}

button {
  color: var(--accent);
}
form {
  gap: 16px;
}

.hero {
  display: block;
  width: 100%;
  border-radius: 14px;
  background: linear-gradient(160deg, hsl(calc(var(--hue) - 35) 65% 30%), hsl(var(--hue) 80% 58%) 60%, #f6b042);
}
