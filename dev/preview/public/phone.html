<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Countalong</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar"></div>
    <div id="home-indicator"></div>
    <div id="notifications"></div>
    <script src="/dev/preview/phone/phoneEntry.bundle?platform=web&dev=true"></script>
  </body>
</html>
