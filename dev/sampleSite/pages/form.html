<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Search the almanac</title>
  </head>
  <body>
    <main>
      <h1>Search the almanac</h1>
      <p>Look up a tide, a bird or a knot.</p>
      <form action="/search" method="get">
        <input type="hidden" name="edition" value="winter" /><label for="query">Search terms</label
        ><input id="query" type="search" name="q" placeholder="Spring tide" /><button type="submit">
          Look it up
        </button>
      </form>
    </main>
  </body>
</html>
