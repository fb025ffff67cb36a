:root {
  color-scheme: light dark;
  --background: light-dark(#f6f4ef, #0d1122);
  --surface: light-dark(#fff, #181e36);
  --text: light-dark(#131a33, #f2f3f9);
  --secondary: light-dark(#555c73, #a9afc6);
  --divider: light-dark(#e4e1d8, #29304d);
  --accent: light-dark(#2440d0, #9daeff);
  --tint: light-dark(#e8ebfc, #222b55);
}
body {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
  gap: 12px;
  max-width: 1000px;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.5 system-ui,
    sans-serif;
}
h1,
h2,
p,
dl,
dd,
ul {
  margin: 0;
  padding: 0;
}
h1 {
  flex: 1 1 auto;
  font-size: 22px;
}
h2,
dt,
label,
p {
  color: var(--secondary);
  font-size: 14px;
}
h2:not(:first-child) {
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}
strong,
dd {
  font-size: 20px;
  font-weight: 600;
}
a {
  color: var(--accent);
}
header a {
  margin-right: 12px;
}
section,
dl,
[role='alert'] {
  display: grid;
  align-content: start;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
dl {
  grid-template-columns: repeat(auto-fit, minmax(80px, 1fr));
}
[role='alert'] {
  background: light-dark(#fce6e7, #42171d);
  color: light-dark(#a11d2b, #ffb3b8);
}
.wide {
  grid-column: 1 / -1;
}
.row,
form,
label,
li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
ul:empty {
  display: none;
}
li {
  justify-content: space-between;
  padding: 10px 0;
  border-top: 1px solid var(--divider);
}
.badge {
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--accent);
}
button,
input,
select {
  min-height: 40px;
  box-sizing: border-box;
  padding: 0 12px;
  border: 1px solid var(--secondary);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}
button {
  border: 0;
  background: var(--tint);
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
button.primary {
  background: var(--accent);
  color: var(--surface);
}
button:active {
  opacity: 0.7;
}
