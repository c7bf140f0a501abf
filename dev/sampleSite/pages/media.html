<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Sights and sounds</title>
  </head>
  <body>
    <main>
      <h1>Sights and sounds</h1>
      <p>Three souvenirs from the end of the pier, and one that blew away.</p>
      <img src="/files/dusk.png" alt="The harbour at dusk" />
      <video src="/files/waves.mp4" title="A boat riding the swell" controls></video>
      <audio src="/files/bell.mp3" title="The harbour bell" controls></audio>
      <img src="/files/missing.png" alt="A picture that is missing" />
    </main>
  </body>
</html>
