<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Baretake</title>
    <link rel="icon" href="./styles/logo.svg" />
    <link rel="stylesheet" href="./styles/page.css" />
    <link rel="stylesheet" href="./styles/phone.css" />
    <link rel="stylesheet" href="./styles/panel.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <main id="app"></main>
    <div id="shell"></div>
  </body>
</html>
