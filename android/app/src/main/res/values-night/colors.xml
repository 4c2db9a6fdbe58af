<resources>
  <color name="ground">#1C1619</color>
  <color name="colorPrimary">#DDA9D2</color>
</resources>
