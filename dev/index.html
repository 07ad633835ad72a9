<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Last Pin</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="root"></main>
    <aside aria-label="About this preview">
      <strong>Last Pin</strong>
      <p>The phone app, running in your browser. Its data stays in this browser.</p>
      <a id="to-sample" href="/?sample">Try it with sample data</a>
      <a id="to-own" href="/" hidden>Back to your own data</a>
    </aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
