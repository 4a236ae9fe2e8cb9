<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Shelfgrade preview</title>
    <style>
      body {
        margin: 0;
        min-height: 100vh;
        display: grid;
        place-items: center;
        background: #d9dcd8;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 28px;
        background: white;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Shelfgrade" allow="clipboard-read; clipboard-write"></iframe>
  </body>
</html>
