<resources>
  <color name="accent">#0A7566</color>
  <color name="background">#F3F6FA</color>
  <color name="splashscreen_background">#06463F</color>
</resources>
