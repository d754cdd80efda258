<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tama dev console</title>
    <link rel="stylesheet" href="console.css" />
  </head>
  <body>
    <header>
      <h1>Tama dev console</h1>
      <span id="clock"></span>
    </header>
    <main>
      <div>
        <section>
          <h2>Test logins, PIN <span id="pin"></span></h2>
          <ul id="logins"></ul>
        </section>
        <section>
          <h2>SMS inbox</h2>
          <ul id="sms" data-empty-text="Request a code in the app to see it here."></ul>
        </section>
      </div>
      <div>
        <section id="gateways"><h2>Gateways</h2></section>
        <section>
          <h2>Payments at the partners</h2>
          <output id="status"></output>
          <ul id="payments" data-empty-text="No payment has reached a partner."></ul>
        </section>
      </div>
      <section id="actions"><h2>Actions</h2></section>
    </main>
    <script type="module" src="console.mjs"></script>
  </body>
</html>
