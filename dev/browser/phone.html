<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Evenway</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone.css" />
    <script type="importmap">
      {
        "imports": {
          "react-native": "/platform.js",
          "/@id/react-native": "/platform.js"
        }
      }
    </script>
    <script>
      globalThis.global = globalThis;
      globalThis.__DEV__ = false;
      document.documentElement.classList.toggle(
        'notched',
        location.search === '?notched',
      );
    </script>
    <script type="module" src="/phone.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcements"></div>
  </body>
</html>
