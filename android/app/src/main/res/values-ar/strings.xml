<resources>
  <string name="app_name">مصباح</string>
</resources>
