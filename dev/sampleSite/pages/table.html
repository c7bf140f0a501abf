<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tide tables for January</title>
  </head>
  <body>
    <main>
      <h1>Tide tables for January</h1>
      <p>Times and heights at the harbour steps. The figures are made up, so please do not sail by them.</p>
      <!-- prettier-ignore -->
      <table>
        <caption>The first week</caption>
        <thead>
          <tr><th>Day</th><th>First high</th><th>Height</th><th>First low</th><th>Height</th><th>Second high</th><th>Height</th><th>Sunrise</th><th>Sunset</th><th>Remarks</th></tr>
        </thead>
        <tbody>
          <tr><th>Monday</th><td>03:12</td><td>5.1 m</td><td>09:24</td><td>0.8 m</td><td>15:37</td><td>5.0 m</td><td>08:06</td><td>16:12</td><td>New moon</td></tr>
          <tr><th>Tuesday</th><td>04:02</td><td>5.3 m</td><td>10:14</td><td>0.6 m</td><td>16:27</td><td>5.2 m</td><td>08:06</td><td>16:13</td><td>Causeway closed at noon</td></tr>
          <tr><th>Wednesday</th><td>04:52</td><td>5.4 m</td><td>11:04</td><td>0.5 m</td><td>17:17</td><td>5.3 m</td><td>08:05</td><td>16:14</td><td>Highest of the month</td></tr>
          <tr><th>Thursday</th><td>05:42</td><td>5.2 m</td><td>11:54</td><td>0.7 m</td><td>18:07</td><td>5.1 m</td><td>08:05</td><td>16:15</td><td>Good for rock pools</td></tr>
          <tr><th>Friday</th><td>06:32</td><td>4.9 m</td><td>12:44</td><td>1.0 m</td><td>18:57</td><td>4.8 m</td><td>08:04</td><td>16:16</td><td>Ferry runs late</td></tr>
          <tr><th>Saturday</th><td>07:22</td><td>4.6 m</td><td>13:34</td><td>1.3 m</td><td>19:47</td><td>4.5 m</td><td>08:04</td><td>16:17</td><td>Market on the quay</td></tr>
          <tr><th>Sunday</th><td>08:12</td><td>4.2 m</td><td>14:24</td><td>1.7 m</td><td>20:37</td><td>4.1 m</td><td>08:03</td><td>16:18</td><td>A quiet day</td></tr>
        </tbody>
      </table>
      <p>A strong onshore wind can add half a metre to any of them.</p>
    </main>
  </body>
</html>
