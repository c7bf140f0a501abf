<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Retrying a request</title>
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
      <h1>Retrying a request</h1>
      <p>
        Pass a <code>timeout</code> to give up on a slow server. See <a href="#errors">error handling</a> for
        the rest.
      </p>
      <pre><code class="language-js">const reply = await send(url, {
  timeout: 5000,
  retries: 3,
});</code></pre>
      <table>
        <thead>
          <tr>
            <th>Option</th>
            <th>Default</th>
            <th>Meaning</th>
          </tr>
        </thead>
        <tbody>
          <tr>
            <td>timeout</td>
            <td>30 s</td>
            <td>Limit for one attempt</td>
          </tr>
          <tr>
            <td>retries</td>
            <td>0</td>
            <td>Extra attempts</td>
          </tr>
          <tr>
            <td>backoff</td>
            <td>2×</td>
            <td>Growth of each wait</td>
          </tr>
        </tbody>
      </table>
      <video src="/files/waves.mp4" controls></video>
      <blockquote><p>Only retry a request that is safe to send twice.</p></blockquote>
      <h2 id="errors">Error handling</h2>
      <p>
        After the last attempt, <code>send</code> rejects with the last error. Press <kbd>Ctrl</kbd>+<kbd
          >C</kbd
        >
        to stop sooner.
      </p>
      <pre><code>send(url, { retries: 3 }).catch((error) =&gt; report('The harbour office did not answer', error.attempts, error.cause));</code></pre>
      <dl>
        <dt>NetworkError</dt>
        <dd>No answer arrived. The request is retried.</dd>
        <dt>StatusError</dt>
        <dd>The server answered, and refused.</dd>
      </dl>
      <ol>
        <li>
          Decide what is worth another attempt:
          <ul>
            <li>a dropped connection</li>
            <li>a busy server</li>
          </ul>
        </li>
        <li>Wait 2<sup>n</sup> seconds before attempt n.</li>
      </ol>
      <details>
        <summary>Why add a random delay?</summary>
        <p>Clients that fail together retry together. A little randomness spreads them out.</p>
      </details>
      <hr />
      <p>The <del>attempts</del> option is now called retries.</p>
    </main>
    <aside>
      <h2>Related pages</h2>
      <ul>
        <li><a href="/errors/slow">Slow servers</a></li>
        <li><a href="/redirect/2">Redirects</a></li>
        <li><a href="/files/tides.json">A sample reply</a></li>
      </ul>
    </aside>
    <footer>
      <ul>
        <li><a href="/">All pages</a></li>
        <li><a href="/files/notes.txt">Notes</a></li>
        <li><a href="mailto:keeper@almanac.example">Write to us</a></li>
      </ul>
    </footer>
  </body>
</html>
