<!-- The pilcrow of Source Serif 4 SemiBold. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="0.77" android:scaleY="0.77">
    <path
      android:fillColor="@color/colorPrimary"
      android:pathData="M53.75 36.83L53.75 61.93Q50.28 61.93 47.43 60.97Q44.58 60.01 42.53 58.17Q40.47 56.34 39.33 53.67Q38.18 51.01 38.18 47.70Q38.18 44.29 39.41 41.68Q40.63 39.07 42.93 37.25Q45.22 35.44 48.42 34.54Q51.61 33.63 55.56 33.63L59.98 33.63L59.98 36.83L53.75 36.83ZM63.61 75.63L57.85 75.63Q57.90 72.91 57.90 70.17Q57.90 67.42 57.90 64.62Q57.90 61.83 57.90 59.05L57.90 33.63L63.61 33.63Q63.55 36.35 63.53 39.12Q63.50 41.89 63.50 44.64Q63.50 47.38 63.50 50.21L63.50 59.05Q63.50 61.83 63.50 64.60Q63.50 67.37 63.53 70.11Q63.55 72.86 63.61 75.63ZM61.74 37.15L61.05 37.15L61.05 33.63L68.14 33.63L68.14 36.72Z" />
  </group>
</vector>
