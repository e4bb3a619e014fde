<resources>
  <color name="accent">#4FD6BD</color>
  <color name="background">#0A0D11</color>
</resources>
