<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Why the tide comes in twice a day</title>
    <link rel="stylesheet" href="/assets/site.css" />
    <link rel="preload" as="font" href="/assets/serif.woff2" />
    <script src="/assets/site.js"></script>
  </head>
  <body>
    <nav aria-label="Site menu">
      <ul>
        <li><a href="/">Home</a></li>
        <li><a href="/table">Tide tables</a></li>
        <li><a href="/gallery">Gallery</a></li>
        <li><a href="/discussion">Forum</a></li>
        <li><a href="/docs">Manual</a></li>
        <li><a href="/form">Search</a></li>
      </ul>
    </nav>
    <main>
      <article>
        <h1>Why the tide comes in twice a day</h1>
        <p>
          Stand on the same beach for a day and the sea will come to meet you twice. The
          <a href="/moon">Moon</a> passes overhead only once, so the second visit needs explaining.<sup
            id="ref-1"
            ><a href="#note-1">1</a></sup
          >
        </p>
        <figure>
          <img
            src="/files/tides.png"
            width="960"
            height="540"
            alt="Two bulges of water on opposite sides of the Earth"
          />
          <figcaption>The bulges are drawn far larger than life.</figcaption>
        </figure>
        <h2 id="pull">A difference in pull</h2>
        <p>
          Gravity weakens with distance. The near ocean is pulled <em>more</em> than the planet, and the far
          ocean <em>less</em>. One is drawn ahead, the other is left behind, and the Earth turns beneath both.
        </p>
        <ul>
          <li><strong>Spring tides</strong> follow a new or full moon.</li>
          <li><strong>Neap tides</strong> follow the <a href="/moon#quarters">quarters</a>.</li>
        </ul>
        <blockquote><p>The harbour keeps its own clock, and it runs fifty minutes slow.</p></blockquote>
        <h2 id="coast">What the coast does</h2>
        <p>
          Coastlines complicate the picture. A long, narrowing bay gathers the water as a funnel does, and a
          tide that would barely wet your knees in mid-ocean can climb a harbour wall. Each basin also has a
          rhythm of its own, like water rocking in a bath. Where that rhythm matches the tide’s, every push
          arrives just in time to help the last.
        </p>
        <p>
          Elsewhere the waves cancel. Some shores get a single tide a day, and a few get almost none. Two
          villages an hour’s walk apart may need different tables, and each will tell you that the other’s is
          wrong.
        </p>
        <h2 id="late">Fifty minutes late</h2>
        <p>
          While the Earth turns once, its companion moves a little way along its orbit, and the beach needs
          most of an extra hour to catch up. If high water comes at breakfast today, expect it near lunch in
          five days’ time.<sup id="ref-2"><a href="#note-2">2</a></sup>
        </p>
        <h3>The rule of twelfths</h3>
        <p>
          The water does not rise evenly. Divide the whole rise into twelve parts, and count the hours from
          low water:
        </p>
        <ol>
          <li>One part comes in the first hour, and two in the second.</li>
          <li>Three come in each of the middle hours.</li>
          <li>Two come in the fifth hour, and the last one in the sixth.</li>
        </ol>
        <p>
          Half of the sea therefore arrives in a third of the time, which is why a picnic on a sandbank should
          end earlier than seems necessary. Check the <a href="/table">tables for January</a> before you pack.
        </p>
        <h2 id="notes">Notes</h2>
        <ol>
          <li id="note-1">
            The Sun raises tides too, a little under half as large. <a href="#ref-1">Back to the text</a>
          </li>
          <li id="note-2">
            Fifty minutes is an average, and the delay varies through the month.
            <a href="#ref-2">Back to the text</a>
          </li>
        </ol>
      </article>
    </main>
    <footer>
      <ul>
        <li><a href="/">All pages</a></li>
        <li><a href="/files/notes.txt">Notes</a></li>
        <li><a href="mailto:keeper@almanac.example">Write to us</a></li>
      </ul>
    </footer>
  </body>
</html>
