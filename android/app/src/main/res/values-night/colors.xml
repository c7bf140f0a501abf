<resources>
  <color name="splashscreen_background">#151412</color>
  <color name="colorPrimary">#F2866A</color>
</resources>
