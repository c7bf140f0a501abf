<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <title>صباح في الميناء</title>
  </head>
  <body>
    <main>
      <h1>صباح في الميناء</h1>
      <p>
        تعود القوارب قبل شروق الشمس، وتتبعها النوارس حتى الرصيف. يعرف الصيادون موعد المد من لون الصخور، لكنهم
        ينظرون في <a href="/table">الجدول</a> على كل حال.
      </p>
      <h2>قبل الإبحار</h2>
      <ol>
        <li>راقب اتجاه الريح.</li>
        <li>افحص الحبال والشباك.</li>
        <li>أخبر أحدًا بموعد عودتك.</li>
      </ol>
      <blockquote><p>البحر لا ينتظر أحدًا، لكنه يعود دائمًا.</p></blockquote>
      <p lang="en" dir="ltr">The boats come home before sunrise, and the gulls follow them to the quay.</p>
    </main>
  </body>
</html>
