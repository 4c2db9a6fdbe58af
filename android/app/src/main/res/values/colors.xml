<resources>
  <color name="ground">#F4EEE2</color>
  <color name="iconBackground">#57284F</color>
  <color name="colorPrimary">#69335F</color>
</resources>
