<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Countalong preview</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/landing.css" />
  </head>
  <body>
    <aside>
      <h1><img src="/icon.svg" alt="" /> Countalong</h1>
      <p>The phone app in a browser, against the local emulators.</p>
      <nav>
        <a href="#shared">
          <strong>Two phones</strong>
          Sam and Mia share sample counters. Tap on one and watch the other.
        </a>
        <a href="#fresh">
          <strong>Fresh install</strong>
          First launch, beside Sam's phone for sending an invite.
        </a>
      </nav>
      <label><input id="dark-mode" type="checkbox" /> Dark mode</label>
      <label><input id="large-text" type="checkbox" /> Large text</label>
      <p>
        Text copied on one phone can be pasted, scanned or opened on the other.
      </p>
    </aside>
    <main id="phones"></main>
    <script src="/dev/preview/landing/landingEntry.bundle?platform=web&dev=true"></script>
  </body>
</html>
