<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Porchlight</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="app.css" />
    <link rel="stylesheet" href="phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar" aria-hidden="true"></div>
    <script>
      async function showBuildError() {
        const { message } = await (await fetch('app.js')).json();
        const report = document.createElement('pre');
        report.textContent = message.replace(/\u001b\[[\d;]*m/g, '');
        document.getElementById('root').replaceChildren(report);
        throw new Error(report.textContent);
      }
    </script>
    <script src="app.js" onerror="showBuildError()"></script>
  </body>
</html>
