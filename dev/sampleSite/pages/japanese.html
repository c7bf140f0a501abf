<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <title>潮だまりの歩き方</title>
  </head>
  <body>
    <main>
      <h1>潮だまりの歩き方</h1>
      <p>
        潮が引いたあとの岩場には、小さな海がいくつも残されます。しゃがんでしばらく待っていると、石だと思っていたものがゆっくり歩き出します。
      </p>
      <h2>出かける前に</h2>
      <!-- prettier-ignore -->
      <p>いちばんよいのは<ruby>大潮<rp>（</rp><rt>おおしお</rt><rp>）</rp></ruby>の日です。<a href="/table">潮見表</a>で干潮の時刻を調べ、その<strong>一時間前</strong>に着くようにしましょう。</p>
      <ul>
        <li>滑りにくい靴をはく</li>
        <li>帽子と飲み水を持っていく</li>
        <li>動かした石は元に戻す</li>
      </ul>
      <blockquote><p>海は忘れ物を、半日後に必ず取りに来る。</p></blockquote>
      <h2>帰る時間</h2>
      <p>
        足もとの水が動き始めたら、それが帰りの合図です。名残惜しくても、続きは次の引き潮まで取っておきましょう。
      </p>
    </main>
  </body>
</html>
