<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Why is my loaf so dense?</title>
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
      <h1>Why is my loaf so dense?</h1>
      <article class="post">
        <p><strong>first_loaf</strong> · <time>Monday, 8:12</time></p>
        <p>
          Flour, water, salt and yeast, just as the recipe says. It smells wonderful and weighs as much as an
          anchor. I let it rise for exactly one hour. What am I missing?
        </p>
      </article>
      <article class="post">
        <p><strong>rye_and_dry</strong> · <time>Monday, 8:40</time></p>
        <blockquote><p>I let it rise for exactly one hour.</p></blockquote>
        <p>
          There is your trouble. Dough cannot read a clock, and in a cold kitchen one hour can mean three.
          Wait until it has doubled, however long that takes.
        </p>
        <article class="post">
          <p><strong>first_loaf</strong> · <time>Monday, 8:55</time></p>
          <p>
            The kitchen faces the sea and the window does not quite shut. How can I tell when it is ready?
          </p>
          <article class="post">
            <p><strong>rye_and_dry</strong> · <time>Monday, 9:03</time></p>
            <p>Press it with a floured finger.</p>
            <ul>
              <li>If the dent springs back at once, wait.</li>
              <li>If it fills slowly, bake.</li>
              <li>If it stays, you have made focaccia.</li>
            </ul>
          </article>
        </article>
      </article>
      <article class="post">
        <p><strong>crust_first</strong> · <time>Monday, 12:30</time></p>
        <p>
          Weigh the flour, too. A packed cup holds far more than a loose one, and a dry dough never lifts.
        </p>
      </article>
      <article class="post">
        <p><strong>first_loaf</strong> · <time>Tuesday, 19:21</time></p>
        <p>Three and a half hours beside the kettle. It has holes in it! Half was gone before it cooled.</p>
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
