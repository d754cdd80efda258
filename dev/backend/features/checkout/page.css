* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  min-height: 100vh;
  margin: auto;
  background: #f4f5f7;
  color: #111827;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
header {
  padding: 16px 20px 44px;
  background: var(--brand);
  color: #fff;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
}
.monogram {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: #fff;
  color: var(--brand);
  font-weight: 800;
}
.brand small {
  display: flex;
  align-items: center;
  gap: 4px;
}
.brand svg {
  width: 14px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
}
h1 {
  margin-top: 24px;
  font-size: 15px;
  font-weight: 500;
}
.amount {
  font-size: 36px;
  font-weight: 800;
  line-height: 1.2;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  margin-top: -24px;
  padding: 0 16px;
}
dl,
.card-fields {
  padding: 4px 16px;
  border-radius: 14px;
  background: #fff;
  box-shadow: 0 2px 10px #11182714;
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 0;
}
dl div + div {
  border-top: 1px solid #e5e7eb;
}
dt,
label,
footer,
main > p {
  color: #4b5563;
}
dd {
  font-weight: 600;
  text-align: right;
}
.card-fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding: 16px;
}
label {
  font-size: 13px;
}
label:first-child {
  grid-column: span 2;
}
input {
  width: 100%;
  height: 44px;
  margin-top: 4px;
  padding: 0 12px;
  border: 1px solid #9ca3af;
  border-radius: 10px;
  color: #111827;
  font: inherit;
  font-size: 16px;
}
form {
  display: grid;
  gap: 8px;
  margin-top: auto;
}
button {
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--brand);
  font: inherit;
  font-weight: 700;
}
button[value='approve'] {
  background: var(--brand);
  color: #fff;
}
button[value='decline'] {
  border: 1px solid #d1d5db;
  background: #fff;
}
button:active {
  opacity: 0.75;
}
footer,
main > p {
  padding: 8px 16px 16px;
  text-align: center;
}
footer {
  font-size: 12px;
}
