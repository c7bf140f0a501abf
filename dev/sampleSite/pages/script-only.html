<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Live chart</title>
  </head>
  <body>
    <div id="root"></div>
    <script src="/assets/chart.js"></script>
  </body>
</html>
