<resources>
  <string name="app_name">Whisky Journal</string>
</resources>