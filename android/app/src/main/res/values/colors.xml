<resources>
    <color name="accent">#1344FF</color>
    <color name="brand">#1344FF</color>
    <color name="screen_background">#F1F3F5</color>
</resources>
