<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>The Moon’s month</title>
  </head>
  <body>
    <main>
      <h1>The Moon’s month</h1>
      <p>
        From one new moon to the next takes about twenty-nine and a half days. Half of the Moon is always lit;
        what changes is how much of that half faces us.
      </p>
      <h2 id="quarters">The quarters</h2>
      <p>
        A week after new and a week after full, the Sun and the Moon pull at right angles. Each undoes some of
        the other’s work, and the sea has its quietest days.
      </p>
      <p>Return to <a href="/article">the tides</a>, or read <a href="/long">the lighthouse logbook</a>.</p>
    </main>
  </body>
</html>
