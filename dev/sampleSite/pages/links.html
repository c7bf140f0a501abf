<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Getting in touch</title>
  </head>
  <body>
    <main>
      <h1>Getting in touch</h1>
      <p>
        You can <a href="mailto:keeper@almanac.example">write to the keeper</a> or
        <a href="tel:+15555550100">ring the harbour office</a>. Most questions are answered in
        <a href="article">the article</a>, usually under <a href="/article#late">Fifty minutes late</a>.
      </p>
      <p>
        These lead nowhere: <a href="javascript:void(0)">a script link</a>,
        <a href="data:text/plain,hello">a data link</a> and <a href="file:///almanac.html">a file link</a>.
      </p>
    </main>
  </body>
</html>
