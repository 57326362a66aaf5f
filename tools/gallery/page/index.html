<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Stage</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
