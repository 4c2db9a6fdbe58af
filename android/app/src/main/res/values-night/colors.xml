<resources>
  <color name="ground">#1C1619</color>
  <color name="colorPrimary">#D3B0C8</color>
</resources>
