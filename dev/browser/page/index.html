<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tilmorrow preview</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="loader" role="status">
      <img src="/icon.svg" alt="" width="88" height="88" />
      <h1 id="loader-title">Building Tilmorrow</h1>
      <p id="loader-hint">
        The first build takes up to a minute. Later ones take a moment.
      </p>
      <div id="loader-progress"></div>
      <pre id="loader-error" hidden></pre>
    </div>
    <script src="/config.js"></script>
    <script type="module" src="/loadBundle.js"></script>
  </body>
</html>
