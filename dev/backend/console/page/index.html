<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tama dev console</title>
    <style>
      body {
        margin: 0;
        font:
          14px/1.5 system-ui,
          sans-serif;
        color: #0f172a;
        background: #f5f7fb;
      }
      header {
        display: flex;
        gap: 24px;
        align-items: baseline;
        padding: 12px 24px;
        color: #fff;
        background: #0b1f4d;
      }
      h1,
      h2 {
        margin: 0;
        font-size: 16px;
      }
      main {
        columns: 360px;
        padding: 24px;
      }
      section,
      form {
        display: grid;
        gap: 8px;
        margin-bottom: 16px;
        padding: 16px;
        break-inside: avoid;
        background: #fff;
        border: 1px solid #e2e8f0;
        border-radius: 12px;
      }
      label {
        display: grid;
        color: #556379;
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
        cursor: pointer;
      }
      li button {
        margin-left: 6px;
        padding: 2px 8px;
      }
      ul {
        margin: 0;
        padding: 0;
        list-style: none;
      }
      li {
        padding: 6px 0;
        border-top: 1px solid #e2e8f0;
      }
      output {
        overflow-wrap: anywhere;
      }
      figure {
        margin: 16px 0;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <header>
      <h1>Tama dev console</h1>
      <span id="clock"></span>
      <output id="status"></output>
    </header>
    <main>
      <section>
        <h2>SMS inbox</h2>
        <ul id="sms"></ul>
      </section>
      <section id="gateways"><h2>Gateways</h2></section>
      <section>
        <h2>Payments at the partners</h2>
        <ul id="payments"></ul>
      </section>
    </main>
    <script type="module" src="console.mjs"></script>
  </body>
</html>
