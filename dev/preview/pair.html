<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Alcove on two phones</title>
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 32px;
        height: 100vh;
        margin: 0;
        background: #d9dde6;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 40px;
      }
    </style>
  </head>
  <body>
    <iframe title="First phone" src="/?device=first" allow="clipboard-write"></iframe>
    <iframe title="Second phone" src="/?device=second" allow="clipboard-write"></iframe>
  </body>
</html>
