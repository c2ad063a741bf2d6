<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Lendcrate development tools</title>
    <link rel="icon" href="/app/favicon.svg" />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <h1>Lendcrate development tools</h1>
      <a href="/app/" target="_blank">Open the app</a>
    </header>
    <main>
      <section>
        <h2>Demo logins</h2>
        <p>
          Sign in with an address; its code arrives in the mailbox on this page.
        </p>
        <ul id="logins"></ul>
      </section>
      <section>
        <h2>Mailbox</h2>
        <ul id="mail"></ul>
      </section>
      <section>
        <h2>Clock</h2>
        <p>Server time: <strong id="now"></strong></p>
        <form id="clock">
          <label
            >New time <input name="now" type="datetime-local" required
          /></label>
          <button>Set</button>
        </form>
        <p>
          <button data-minutes="16">+16 minutes</button>
          <button data-minutes="60">+1 hour</button>
          <button data-minutes="1440">+1 day</button>
          <button id="reset">Real time</button>
        </p>
      </section>
      <section>
        <h2>Recorded pushes</h2>
        <ul id="push"></ul>
      </section>
    </main>
  </body>
</html>
