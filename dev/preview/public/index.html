<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Porchlight preview</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="frame.css" />
    <script src="frame.js" type="module"></script>
  </head>
  <body>
    <main>
      <iframe title="Porchlight" allow="microphone; clipboard-read; clipboard-write"></iframe>
      <label>Building the app. The first time takes about a minute. <progress></progress></label>
    </main>
    <p>
      Each tab is its own phone. <a href="." target="_blank" rel="noopener">Open another</a> to be a
      second friend.
    </p>
  </body>
</html>
