<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>A greeting</title>
  </head>
  <body>
    <h1>A greeting</h1>
    <script>
      document.write('Scripts ran.');
    </script>
    <noscript><p>Hi</p></noscript>
  </body>
</html>
