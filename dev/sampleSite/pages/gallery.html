<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Five views of the harbour</title>
  </head>
  <body>
    <main>
      <h1>Five views of the harbour</h1>
      <p>The same boat from the same bench, five times in one day. Only the light was moved.</p>
      <img src="/files/dawn.png" width="960" height="640" alt="The harbour at dawn" />
      <img src="/files/fog.png" width="960" height="640" alt="The harbour in fog" />
      <img src="/files/noon.png" width="960" height="640" alt="The harbour at noon" />
      <img src="/files/dusk.png" width="960" height="640" alt="The harbour at dusk" />
      <img src="/files/night.png" width="960" height="640" alt="The harbour at night" />
    </main>
    <script src="/assets/site.js"></script>
    <script src="/assets/carousel.js"></script>
    <script src="/assets/analytics.js"></script>
  </body>
</html>
