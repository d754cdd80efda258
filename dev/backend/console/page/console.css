body {
  margin: 0;
  font:
    14px/1.5 system-ui,
    sans-serif;
  color: #0f172a;
  background: #f5f7fb;
}
header {
  position: sticky;
  top: 0;
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 24px;
  padding: 12px 24px;
  color: #fff;
  background: #0b1f4d;
}
h1,
h2 {
  margin: 0;
  font-size: 16px;
}
h2 {
  margin-bottom: 8px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  gap: 0 16px;
  align-items: start;
  padding: 24px;
}
section {
  margin-bottom: 16px;
  padding: 16px;
  background: #fff;
  border: 1px solid #e2e8f0;
  border-radius: 12px;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
ul:empty::before {
  content: attr(data-empty-text);
  color: #556379;
}
li,
details {
  padding: 6px 0;
  border-top: 1px solid #e2e8f0;
}
li {
  display: flex;
  gap: 6px;
  align-items: center;
}
li > div {
  display: grid;
  flex: 1;
}
li span,
label {
  color: #556379;
}
label {
  display: grid;
  grid-template-columns: 1fr 2fr;
  gap: 8px;
  align-items: center;
  margin: 6px 0;
}
input,
select,
button {
  min-width: 0;
  padding: 6px 10px;
  font: inherit;
}
button {
  color: #fff;
  background: #1d4ed8;
  border: 0;
  border-radius: 6px;
}
form button {
  margin: 6px 0;
  padding-inline: 24px;
}
button,
summary {
  cursor: pointer;
}
details[open] > summary {
  font-weight: 600;
}
output:not(:empty) {
  display: block;
  margin-bottom: 8px;
  padding: 8px 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  background: #f1f5f9;
  border-radius: 6px;
}
output.error:not(:empty) {
  color: #b91c1c;
  background: #fef2f2;
}
img {
  display: block;
  margin: 8px auto;
}
#gateways label {
  grid-template-columns: 64px 1fr;
}
