<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>The Harbour Almanac</title>
  </head>
  <body>
    <main>
      <h1>The Harbour Almanac</h1>
      <p>
        A small site about the sea and its neighbours, with a page for everything that Pilcrow can show and
        for everything that can go wrong.
      </p>
      <h2>Things to read</h2>
      <ul>
        <li><a href="/article">Why the tide comes in twice a day</a>, an article with footnotes</li>
        <li><a href="/moon">The Moon’s month</a>, its short companion</li>
        <li><a href="/docs">Retrying a request</a>, a page from a manual</li>
        <li><a href="/discussion">Why is my loaf so dense?</a>, a discussion</li>
        <li><a href="/table">Tide tables for January</a>, a wide table</li>
        <li><a href="/long">The lighthouse logbook</a>, a year of entries</li>
        <li><a href="/japanese">潮だまりの歩き方</a>, in Japanese</li>
        <li><a href="/arabic">صباح في الميناء</a>, in Arabic</li>
        <li><a href="/gallery">Five views of the harbour</a>, with five images and three scripts</li>
        <li><a href="/media">Sights and sounds</a>, with an image, a video and a recording</li>
        <li><a href="/form">Search the almanac</a>, a form</li>
        <li><a href="/links">Getting in touch</a>, with links to other apps</li>
        <li><a href="/noscript">A greeting</a> for browsers without scripts</li>
        <li><a href="/script-only">A live chart</a> that is nothing without them</li>
      </ul>
      <h2>Other kinds of file</h2>
      <ul>
        <li><a href="/files/notes.txt">Plain text</a></li>
        <li><a href="/files/tides.json">JSON</a></li>
        <li><a href="/files/chart.pdf">PDF</a></li>
      </ul>
      <h2>Redirects</h2>
      <ul>
        <li><a href="/redirect/2">Two redirects</a> on the way to the article</li>
        <li><a href="/redirect/cookie">A redirect that sets a cookie</a> and checks it</li>
        <li><a href="/redirect/mail">A redirect to a mail address</a></li>
        <li><a href="/redirect/loop">A redirect loop</a></li>
      </ul>
      <h2>Things that go wrong</h2>
      <ul>
        <li><a href="/errors/404">A missing page</a> (404)</li>
        <li><a href="/errors/500">A server error</a> (500)</li>
        <li><a href="/errors/dns">A site that does not exist</a></li>
        <li><a href="/errors/connection">A failed connection</a></li>
        <li><a href="/errors/tls">A failed secure connection</a></li>
        <li><a href="/errors/invalid">An invalid address</a></li>
        <li><a href="/errors/timeout">A server that never answers</a></li>
        <li><a href="/errors/slow">A slow page</a></li>
        <li><a href="/errors/dropped">A connection that drops halfway</a></li>
        <li><a href="/errors/oversized">A page over 5 MB</a></li>
        <li><a href="/errors/empty">An empty page</a></li>
      </ul>
    </main>
  </body>
</html>
