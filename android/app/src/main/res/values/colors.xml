<resources>
  <color name="splashscreen_background">#FAF8F3</color>
  <color name="iconBackground">#FAF8F3</color>
  <color name="colorPrimary">#B93A1B</color>
</resources>