<resources>
  <string name="app_name">Misbah</string>
</resources>
